import { en, type Messages } from './messages/en';
import { es } from './messages/es';
import { pt } from './messages/pt';

export const CATALOGS = { en, es, pt } satisfies Record<string, Messages>;

export type Language = keyof typeof CATALOGS;

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in CATALOGS;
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
  return CATALOGS[getLanguage(locale)];
}
