import { DEVICE_LOCALES } from '@test/fakes/services';
import { FakeStorage } from '@test/fakes/storage';

import { createDefaultSettings, loadSettings, saveSettings } from './settings-storage';

const BRAZIL_DEFAULTS = createDefaultSettings(DEVICE_LOCALES['pt-BR']);
const US_DEFAULTS = createDefaultSettings(DEVICE_LOCALES['en-US']);

it('defaults to the locale and currency of the device', () => {
  expect(BRAZIL_DEFAULTS).toMatchObject({ locale: 'pt-BR', currency: 'BRL' });
});

it('defaults to kilometers in the United States too', () => {
  expect(US_DEFAULTS.distanceUnit).toBe('km');
});

it('defaults to USD when the device reports no currency', () => {
  const settings = createDefaultSettings({
    languageCode: 'es',
    regionCode: '419',
    currencyCode: null,
  });

  expect(settings).toMatchObject({ locale: 'es-419', currency: 'USD' });
});

it('keeps the currency of the first run when the region of the device changes', async () => {
  const storage = new FakeStorage();
  await loadSettings(storage, BRAZIL_DEFAULTS);

  const settings = await loadSettings(storage, US_DEFAULTS);

  expect(settings).toMatchObject({ locale: 'en-US', currency: 'BRL' });
});

it.each(['{"truncated', '"not a locale"', '42', 'null'])(
  'replaces only the unreadable stored locale %s',
  async (json) => {
    const storage = new FakeStorage();
    await saveSettings(storage, { theme: 'dark' });
    await storage.setItem('settings.locale', json);

    const settings = await loadSettings(storage, BRAZIL_DEFAULTS);

    expect(settings).toMatchObject({ locale: 'pt-BR', theme: 'dark' });
  },
);
