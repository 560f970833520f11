import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { LOCALE_NAMES } from '@/config/locales';
import { getLanguage } from '@/i18n/catalogs';
import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';
import { createDefaultSettings } from '@/providers/settings-storage';
import { useSettings } from '@/providers/SettingsProvider';
import { joinDetails } from '@/utils/text';

import { SearchableOptionList } from '../components/SearchableOptionList';
import { useChangeSettings } from '../hooks/use-change-settings';

export function LocaleScreen(): ReactNode {
  const { settings } = useMessages();
  const { locale } = useSettings();
  const deviceLocale = createDefaultSettings(useServices().getDeviceLocale()).locale;
  const [initialLocale] = useState(locale);
  const changeSettings = useChangeSettings();

  // A locale that the list lacks stays selectable under its tag.
  const names = { [initialLocale]: initialLocale, [deviceLocale]: deviceLocale, ...LOCALE_NAMES };
  const options = Object.entries(names).map(([tag, title]) => ({
    value: tag,
    title,
    subtitle: joinDetails(tag, !tag.startsWith(getLanguage(tag)) && settings.englishText),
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
