import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { SPACING } from '@/theme/dimensions';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  titleVariant?: 'label' | 'metric';
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Shown at the end of the row, or under the title when text is large. */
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
  const valueElement =
    typeof value === 'string' ? (
      <Text color="textMuted" style={!isLargeText && styles.valueText}>
        {value}
      </Text>
    ) : (
      value
    );

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {isLargeText && <View style={styles.stackedValue}>{valueElement}</View>}
      </View>
      {!isLargeText && valueElement}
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
  text: { flex: 1, gap: 2 },
  valueText: { maxWidth: '45%', textAlign: 'right', marginRight: -SPACING.xs },
  stackedValue: { alignItems: 'flex-start' },
});
