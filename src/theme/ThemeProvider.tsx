import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/config/settings';
import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/SettingsProvider';

import { COLORS, type Colors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useServices();
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    appearance.applyTheme(theme, COLORS[colorScheme].background);
  }, [appearance, theme, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}
