import { StyleSheet } from 'react-native';

import { COLORS, type Colors } from './colors';
import { useActiveColorScheme } from './ThemeProvider';

/** Creates one style sheet per color scheme, and a hook that returns the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(COLORS.light)),
    dark: StyleSheet.create(defineStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}
