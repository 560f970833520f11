import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createDeepLink, DEEP_LINK_IDS } from '@/config/deep-links';

import type { Links } from '../links';

// The Android names are the keys of androidIcons in app.json.
const QUICK_ACTION_ICONS = {
  'add-earning': { ios: 'symbol:arrow.down.circle', android: 'shortcut_earning' },
  'add-expense': { ios: 'symbol:arrow.up.circle', android: 'shortcut_expense' },
};

export function createDeviceLinks(): Links {
  // Neither library clears its initial value.
  let isInitialUrlConsumed = false;

  return {
    canOpenUrl: Linking.canOpenURL,
    openUrl: Linking.openURL,
    openSystemSettings: Linking.openSettings,

    setQuickActions: (titles) =>
      QuickActions.setItems(
        DEEP_LINK_IDS.map((id) => ({
          id,
          title: titles[id],
          icon: Platform.select(QUICK_ACTION_ICONS[id]),
        })),
      ),

    async consumeInitialUrl() {
      if (isInitialUrlConsumed) return null;
      isInitialUrlConsumed = true;
      return QuickActions.initial
        ? createDeepLink(QuickActions.initial.id)
        : Linking.getInitialURL();
    },

    subscribeToUrls(listener) {
      const subscriptions = [
        Linking.addEventListener('url', ({ url }) => listener(url)),
        QuickActions.addListener(({ id }) => listener(createDeepLink(id))),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
