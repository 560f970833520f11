import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { NativeAppearance } from '../app-services';

export const deviceAppearance: NativeAppearance = {
  initialWindowMetrics,
  loadFonts: loadAsync,
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: SplashScreen.hide,
};
