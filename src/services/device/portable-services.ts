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
  openConnection: () => openDatabaseAsync('netlane.db'),
  storage: AsyncStorage,
  clock: { getNow: () => new Date() },
  generateId: randomUUID,
  getDeviceLocale: () => getLocales()[0],
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
