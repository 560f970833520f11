import type { GuideId } from '@/config/guide-ids';
import type { Language } from '@/i18n/catalogs';

import * as en from './en';
import * as es from './es';
import * as pt from './pt';
import type { Guide } from '../guide';

// With Metro's inline requires, a language's guides are evaluated only when its getter is called.
const CATALOG_GETTERS = { en: () => en, es: () => es, pt: () => pt };

export function getGuides(language: Language): Record<GuideId, Guide> {
  return CATALOG_GETTERS[language]();
}
