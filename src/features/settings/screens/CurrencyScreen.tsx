import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useMessages } from '@/i18n/LocaleProvider';
import { useSettings } from '@/providers/SettingsProvider';

import { SearchableOptionList } from '../components/SearchableOptionList';
import { useOptionNames } from '../hooks/use-option-names';

export function CurrencyScreen(): ReactNode {
  const { currencies, settings } = useMessages();
  const { currency } = useSettings();
  const changeSettings = useChangeSettings();
  const options = useOptionNames('currency', currencies).map(([code, title]) => ({
    value: code,
    title,
    subtitle: code,
  }));

  return (
    <Screen title={settings.currency}>
      <SearchableOptionList
        options={options}
        value={currency}
        hint={settings.currencyHint}
        onChange={(code) => changeSettings({ currency: code })}
      />
    </Screen>
  );
}
