import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

// One family per weight: on Android, fontWeight on a loaded font selects the system font.
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 42, lineHeight: 50, letterSpacing: -1.4 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  metric: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text that is already large, or sits in a bar of fixed height, grows less with the font scale. */
export const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  metric: 1.5,
  heading: 1.6,
  tab: 1.15,
};
