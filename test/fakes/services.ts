import { loadAsync } from 'expo-font';
import { randomUUID } from 'node:crypto';

import { createEventEmitter } from '@/utils/event-emitter';

import { FakeClock } from './clock';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeNotifier } from './notifier';
import { FakeStorage } from './storage';
import { NOW } from '../builders';

export const DEVICE_LOCALES = {
  'en-US': { languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  'pt-BR': { languageCode: 'pt', regionCode: 'BR', currencyCode: 'BRL' },
  'es-MX': { languageCode: 'es', regionCode: 'MX', currencyCode: 'MXN' },
  'de-DE': { languageCode: 'de', regionCode: 'DE', currencyCode: 'EUR' },
};

export function createFakeServices(
  connection,
  { now = NOW, locale = 'en-US', permission = 'granted' } = {},
) {
  const foregroundEvents = createEventEmitter();
  const clock = new FakeClock(now);

  return {
    openConnection: async () => connection,
    storage: new FakeStorage(),
    clock,
    generateId: () => randomUUID(),
    getDeviceLocale: () => DEVICE_LOCALES[locale],
    subscribeToForeground: foregroundEvents.subscribe,
    emitForeground: foregroundEvents.emit,
    appearance: {
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
      loadFonts: loadAsync,
      applyTheme: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    links: {
      canOpenUrl: jest.fn().mockResolvedValue(true),
      openUrl: jest.fn().mockResolvedValue(),
      openSystemSettings: jest.fn().mockResolvedValue(),
    },
    notifier: new FakeNotifier(clock, permission),
    DatePicker: FakeDatePicker,
  };
}
