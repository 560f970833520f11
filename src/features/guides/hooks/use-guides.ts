import type { GuideId } from '@/config/guide-ids';
import { getLanguage, type Language } from '@/i18n/catalogs';
import { useSettings } from '@/providers/SettingsProvider';

import * as en from '../content/en';
import * as es from '../content/es';
import * as pt from '../content/pt';
import type { Guide } from '../guide';

export const GUIDES: Record<Language, Record<GuideId, Guide>> = { en, es, pt };

export function useGuides(): Record<GuideId, Guide> {
  return GUIDES[getLanguage(useSettings().locale)];
}
