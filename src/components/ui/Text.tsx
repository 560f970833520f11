import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the themed wrapper that the rule requires.
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/theme/typography';

interface Props extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that amounts line up. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      style={[
        styles[variant],
        { color: colors[color] },
        align && styles[align],
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
});
