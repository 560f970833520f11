import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';
import type { TextVariant } from '@/theme/typography';

import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'accent',
  destructive: 'negative',
} satisfies Record<string, ColorName>;

const LABEL_VARIANTS = {
  small: 'captionStrong',
  medium: 'label',
  large: 'heading',
} satisfies Record<string, TextVariant>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[
        styles.button,
        styles[variant],
        size === 'small' ? styles.small : styles.regular,
        style,
      ]}
      {...props}
    >
      <Text variant={LABEL_VARIANTS[size]} color={LABEL_COLORS[variant]} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    maxWidth: '100%',
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: 52, borderRadius: RADIUS.button },
  small: { borderRadius: RADIUS.control },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.summaryBorder },
  destructive: { backgroundColor: colors.negativeTint, borderColor: colors.negativeTint },
}));
