import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.button,
    backgroundColor: colors.insetSurface,
  },
  // The inset is a border in the track's color, so that it stays part of the touch target.
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    borderWidth: 3,
    borderColor: colors.insetSurface,
    borderRadius: RADIUS.button,
    paddingHorizontal: SPACING.xs,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
