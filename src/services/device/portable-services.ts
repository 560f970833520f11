import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import type { AppServices } from '../app-services';

type PortableServices = Pick<
  AppServices,
  | 'openConnection'
  | 'storage'
  | 'clock'
  | 'generateId'
  | 'getDeviceLocale'
  | 'subscribeToForeground'
>;

/** The services whose libraries run unchanged on every Expo platform. */
export const portableServices: PortableServices = {
  // Android closes a shared connection when an earlier handle to it is garbage collected.
  openConnection: () => openDatabaseAsync('netlane.db', { useNewConnection: true }),
  storage: AsyncStorage,
  clock: { getNow: () => new Date() },
  // The arrow function defers loading expo-crypto until the first record is created.
  generateId: () => randomUUID(),
  getDeviceLocale: () => getLocales()[0],
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
