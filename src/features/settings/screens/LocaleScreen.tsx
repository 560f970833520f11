import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { LOCALE_NAMES } from '@/config/locales';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { findCatalogLanguage } from '@/i18n/catalogs';
import { useMessages } from '@/i18n/LocaleProvider';
import { useSettings } from '@/providers/SettingsProvider';
import { joinDetails } from '@/utils/text';

import { SearchableOptionList } from '../components/SearchableOptionList';
import { useOptionNames } from '../hooks/use-option-names';

export function LocaleScreen(): ReactNode {
  const { settings } = useMessages();
  const { locale } = useSettings();
  const changeSettings = useChangeSettings();
  const options = useOptionNames('locale', LOCALE_NAMES).map(([tag, title]) => ({
    value: tag,
    title,
    subtitle: findCatalogLanguage(tag) ? tag : joinDetails(tag, settings.englishText),
  }));

  return (
    <Screen title={settings.locale}>
      <SearchableOptionList
        options={options}
        value={locale}
        hint={settings.localeHint}
        onChange={(tag) => changeSettings({ locale: tag })}
      />
    </Screen>
  );
}
