import { loadAsync } from 'expo-font';
import { randomUUID } from 'node:crypto';

import { createEventEmitter } from '@/utils/event-emitter';

import { FakeClock } from './clock';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFiles } from './files';
import { createFakeLinks } from './links';
import { FakeNotifier } from './notifier';
import { FakeStorage } from './storage';
import { NOW } from '../builders';

export const DEVICE_LOCALES = {
  'en-US': { languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  'pt-BR': { languageCode: 'pt', regionCode: 'BR', currencyCode: 'BRL' },
  'de-DE': { languageCode: 'de', regionCode: 'DE', currencyCode: 'EUR' },
};

export function createFakeServices(
  connection,
  { now = NOW, locale = 'en-US', permission = 'granted', initialUrl, communityLinks = [] } = {},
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
    files: new FakeFiles(),
    links: createFakeLinks(initialUrl),
    communityLinks,
    notifier: new FakeNotifier(clock, permission),
    DatePicker: FakeDatePicker,
  };
}
