import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { runBestEffort } from '@/utils/run-best-effort';

import type { NativeAppearance } from '../app-services';

export const deviceAppearance: NativeAppearance = {
  initialWindowMetrics,
  loadFonts: loadAsync,
  applyTheme(preference, backgroundColor) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void runBestEffort('set the root background color', setBackgroundColorAsync(backgroundColor));
  },
  hideSplashScreen: SplashScreen.hide,
};
