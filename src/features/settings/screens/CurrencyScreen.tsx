import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';
import { createDefaultSettings } from '@/providers/settings-storage';
import { useSettings } from '@/providers/SettingsProvider';

import { SearchableOptionList } from '../components/SearchableOptionList';
import { useChangeSettings } from '../hooks/use-change-settings';

export function CurrencyScreen(): ReactNode {
  const { currencies, settings } = useMessages();
  const { currency } = useSettings();
  const deviceCurrency = createDefaultSettings(useServices().getDeviceLocale()).currency;
  const [initialCurrency] = useState(currency);
  const changeSettings = useChangeSettings();

  // A currency that the catalog lacks stays selectable under its code.
  const names = {
    [initialCurrency]: initialCurrency,
    [deviceCurrency]: deviceCurrency,
    ...currencies,
  };
  const options = Object.entries(names).map(([code, title]) => ({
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
