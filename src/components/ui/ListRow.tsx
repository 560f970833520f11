import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { SPACING } from '@/theme/dimensions';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Fits a long word, such as "Mantenimiento", on one line.
const MIN_TEXT_WIDTH = 110;

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  titleVariant?: 'label' | 'metric';
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Shown at the end of the row, or under the title when it does not fit or text is large. */
  value?: ReactNode;
  trailingIcon?: IconName;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  titleVariant = 'label',
  subtitle,
  subtitleLineCount,
  leading,
  value,
  trailingIcon,
  onPress,
  disabled,
  ...props
}: Props): ReactNode {
  const { isLargeText } = useLayout();

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, isLargeText && styles.fullWidth]}>
          <Text variant={titleVariant}>{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {typeof value === 'string' ? <Text color="textMuted">{value}</Text> : value}
      </View>
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          color={props['aria-checked'] ? 'accent' : 'textMuted'}
          size={18}
        />
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 11,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH, gap: 2 },
  fullWidth: { flexBasis: '100%' },
});
