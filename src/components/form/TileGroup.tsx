import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';

import type { Option, SelectionProps } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TILE_GAP = SPACING.sm;

interface Props extends SelectionProps<string> {
  options: readonly (Option<string> & { icon: ReactNode })[];
}

/** A grid of radio buttons, each with an icon. */
export function TileGroup({ label, options, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { contentWidth, isLargeText, isNarrow } = useLayout();
  const columnCount = isLargeText || options.length === 2 || options.length === 4 ? 2 : 3;
  const width = Math.floor((contentWidth + TILE_GAP) / columnCount - TILE_GAP);

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tile, option.value === value && styles.selected, { width }]}
        >
          {option.icon}
          <Text
            variant={isNarrow ? 'tab' : 'captionStrong'}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.6}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    minHeight: 66,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  selected: {
    paddingVertical: SPACING.sm - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selectedSurface,
  },
  label: { alignSelf: 'stretch', paddingHorizontal: 2 },
}));
