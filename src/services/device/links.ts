import * as Linking from 'expo-linking';

import type { Links } from '../links';

export function createDeviceLinks(): Links {
  return {
    canOpenUrl: Linking.canOpenURL,
    openUrl: Linking.openURL,
    openSystemSettings: Linking.openSettings,
  };
}
