import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';

import { toCalendarMonth, type CalendarMonth } from '@/utils/dates';

import { useToday } from './TodayProvider';
import { useRequiredContext } from './use-required-context';

interface SelectedMonth {
  month: CalendarMonth;
  currentMonth: CalendarMonth;
  selectMonth: (month: CalendarMonth) => void;
}

const SelectedMonthContext = createContext<SelectedMonth | null>(null);

/** Holds the month that Home and Entries share. */
export function SelectedMonthProvider({ children }: PropsWithChildren): ReactNode {
  const currentMonth = toCalendarMonth(useToday());
  // Null follows currentMonth, so the selection advances when a new month starts.
  const [pastMonth, setPastMonth] = useState<CalendarMonth | null>(null);

  const value: SelectedMonth = {
    month: pastMonth ?? currentMonth,
    currentMonth,
    selectMonth: (month) => setPastMonth(month < currentMonth ? month : null),
  };

  return <SelectedMonthContext value={value}>{children}</SelectedMonthContext>;
}

export function useSelectedMonth(): SelectedMonth {
  return useRequiredContext(SelectedMonthContext, 'SelectedMonthContext');
}
