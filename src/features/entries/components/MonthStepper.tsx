import type { ReactNode } from 'react';

import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useSelectedMonth } from '@/providers/SelectedMonthProvider';
import { getMonthRange, getYear, shiftMonth } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

export function MonthStepper(): ReactNode {
  const { entries } = useMessages();
  const { formatDate } = useFormatters();
  const { isNarrow } = useLayout();
  const { month, currentMonth, selectMonth } = useSelectedMonth();

  const { startDate } = getMonthRange(month);
  const monthName = capitalizeText(formatDate(startDate, isNarrow ? 'shortMonth' : 'month'));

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
