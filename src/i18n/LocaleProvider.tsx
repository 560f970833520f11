import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useSettings } from '@/providers/SettingsProvider';
import { useRequiredContext } from '@/providers/use-required-context';

import { getMessages } from './catalogs';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import type { Messages } from './messages/en';
import { createMoneyFormatters, type MoneyFormatters } from './money-formatters';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';

type Formatters = MoneyFormatters & DateFormatters & NumberFormatters;

const LocaleContext = createContext<{ messages: Messages; formatters: Formatters } | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { locale, currency, distanceUnit } = useSettings();

  const value = useMemo(
    () => ({
      messages: getMessages(locale),
      formatters: {
        ...createMoneyFormatters(locale, currency),
        ...createDateFormatters(locale),
        ...createNumberFormatters(locale, distanceUnit),
      },
    }),
    [locale, currency, distanceUnit],
  );

  return <LocaleContext value={value}>{children}</LocaleContext>;
}

export function useMessages(): Messages {
  return useRequiredContext(LocaleContext, 'LocaleContext').messages;
}

export function useFormatters(): Formatters {
  return useRequiredContext(LocaleContext, 'LocaleContext').formatters;
}
