import { en, type Messages } from './messages/en';
import { es } from './messages/es';
import { pt } from './messages/pt';

export const CATALOGS = { en, es, pt } satisfies Record<string, Messages>;

export type Language = keyof typeof CATALOGS;

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in CATALOGS;
}

/** A language without a catalog gets English text, and keeps its own number and date formats. */
export function getLanguage(locale: string): Language {
  const [languageCode = ''] = locale.toLowerCase().split('-');
  return isLanguage(languageCode) ? languageCode : 'en';
}

export function getMessages(locale: string): Messages {
  return CATALOGS[getLanguage(locale)];
}
