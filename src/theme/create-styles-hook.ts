import { StyleSheet } from 'react-native';

import type { ColorScheme } from '@/config/settings';

import { COLORS, type Colors } from './colors';
import { useActiveColorScheme } from './ThemeProvider';

/** Returns a hook for the active color scheme's style sheet, which is created on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};

  function getStyleSheet(colorScheme: ColorScheme): Styles {
    styleSheets[colorScheme] ??= StyleSheet.create(defineStyles(COLORS[colorScheme]));
    return styleSheets[colorScheme];
  }

  return function useStyles() {
    return getStyleSheet(useActiveColorScheme());
  };
}
