import { en, type Messages } from './messages/en';
import { es } from './messages/es';
import { pt } from './messages/pt';

// With Metro's inline requires, a catalog's modules are evaluated only when its getter is called.
const CATALOG_GETTERS = { en: () => en, es: () => es, pt: () => pt };

export type Language = keyof typeof CATALOG_GETTERS;

export const LANGUAGES = Object.keys(CATALOG_GETTERS);

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in CATALOG_GETTERS;
}

export function findCatalogLanguage(locale: string): Language | null {
  const [languageCode = ''] = locale.toLowerCase().split('-');
  return isLanguage(languageCode) ? languageCode : null;
}

/** A language without a catalog gets English text, and keeps its own number and date formats. */
export function getLanguage(locale: string): Language {
  return findCatalogLanguage(locale) ?? 'en';
}

export function getMessages(locale: string): Messages {
  return CATALOG_GETTERS[getLanguage(locale)]();
}
