import { settingsSchema, type Settings } from '@/config/settings';
import type { DeviceLocale } from '@/services/app-services';
import type { KeyValueStorage } from '@/services/key-value-storage';

// One key per setting: updates cannot overwrite each other, and a corrupt value resets only itself.
const KEY_PREFIX = 'settings.';
const STORAGE_KEYS = Object.keys(settingsSchema.shape).map((name) => KEY_PREFIX + name);

export function createDefaultSettings(deviceLocale: DeviceLocale): Settings {
  const { languageCode, regionCode, currencyCode } = deviceLocale;
  // Built from its parts, because Android's languageTag can carry "-u-" extensions.
  const locale = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  return settingsSchema.parse({
    theme: 'system',
    locale: settingsSchema.shape.locale.catch('en').parse(locale),
    currency: settingsSchema.shape.currency.catch('USD').parse(currencyCode),
  });
}

/** A setting that is unset or unreadable takes its value from `defaults`. */
export async function loadSettings(
  storage: KeyValueStorage,
  defaults: Settings,
): Promise<Settings> {
  const storedValues = new Map(await storage.multiGet(STORAGE_KEYS));
  let settings = defaults;
  for (const [key, json] of storedValues) {
    if (json !== null) settings = applyStoredValue(settings, key.slice(KEY_PREFIX.length), json);
  }

  // Amounts carry no currency, so a later change of the device's region must not relabel them.
  if (storedValues.get(`${KEY_PREFIX}currency`) === null) {
    await saveSettings(storage, { currency: settings.currency });
  }
  return settings;
}

function applyStoredValue(settings: Settings, name: string, json: string): Settings {
  try {
    return settingsSchema.parse({ ...settings, [name]: JSON.parse(json) });
  } catch {
    return settings;
  }
}

export function saveSettings(storage: KeyValueStorage, changes: Partial<Settings>): Promise<void> {
  return storage.multiSet(
    Object.entries(changes).map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)]),
  );
}
