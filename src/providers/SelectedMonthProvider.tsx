import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';

import { toCalendarMonth, type CalendarMonth } from '@/utils/dates';

import { useToday } from './TodayProvider';
import { useRequiredContext } from './use-required-context';

type SelectMonth = (month: CalendarMonth) => void;

const SelectedMonthContext = createContext<CalendarMonth | null>(null);
const SelectMonthContext = createContext<SelectMonth | null>(null);

/** Holds the month that Home and Entries share. */
export function SelectedMonthProvider({ children }: PropsWithChildren): ReactNode {
  const currentMonth = useCurrentMonth();
  // Null follows currentMonth, so the selection advances when a new month starts.
  const [pastMonth, setPastMonth] = useState<CalendarMonth | null>(null);

  function selectMonth(month: CalendarMonth): void {
    setPastMonth(month < currentMonth ? month : null);
  }

  return (
    <SelectMonthContext value={selectMonth}>
      <SelectedMonthContext value={pastMonth ?? currentMonth}>{children}</SelectedMonthContext>
    </SelectMonthContext>
  );
}

export function useCurrentMonth(): CalendarMonth {
  return toCalendarMonth(useToday());
}

export function useSelectedMonth(): CalendarMonth {
  return useRequiredContext(SelectedMonthContext, 'SelectedMonthContext');
}

export function useSelectMonth(): SelectMonth {
  return useRequiredContext(SelectMonthContext, 'SelectMonthContext');
}
