import type { ReactNode } from 'react';

import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import {
  useCurrentMonth,
  useSelectedMonth,
  useSelectMonth,
} from '@/providers/SelectedMonthProvider';
import { getMonthRange, getYear, shiftMonth } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

// The longest title and month name, "Registros" and "Septiembre", need this much on one line.
const MIN_WIDTH_FOR_FULL_NAME = 350;

export function MonthStepper(): ReactNode {
  const { entries } = useMessages();
  const { formatDate } = useFormatters();
  const isAbbreviated = useLayout().contentWidth < MIN_WIDTH_FOR_FULL_NAME;
  const month = useSelectedMonth();
  const currentMonth = useCurrentMonth();
  const selectMonth = useSelectMonth();

  const { startDate } = getMonthRange(month);
  const monthName = capitalizeText(formatDate(startDate, isAbbreviated ? 'shortMonth' : 'month'));

  return (
    <PeriodStepper
      title={`${monthName} ${getYear(startDate)}`}
      previous={{ label: entries.previousMonth, onPress: () => selectMonth(shiftMonth(month, -1)) }}
      next={{
        label: entries.nextMonth,
        onPress: () => selectMonth(shiftMonth(month, 1)),
        disabled: month >= currentMonth,
      }}
    />
  );
}
