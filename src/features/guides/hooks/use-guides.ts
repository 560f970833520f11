import type { GuideId } from '@/config/guide-ids';
import { getLanguage } from '@/i18n/catalogs';
import { useSettings } from '@/providers/SettingsProvider';

import { getGuides } from '../content/guide-catalogs';
import type { Guide } from '../guide';

export function useGuides(): Record<GuideId, Guide> {
  return getGuides(getLanguage(useSettings().locale));
}
