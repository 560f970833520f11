import type { ReactNode } from 'react';

import { AmountChart } from '@/components/ui/AmountChart';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  listDatesInRange,
  type CalendarDate,
  type DateRange,
} from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { getEarningsOnDate, type DailyTotals } from '../utils/totals';

const AXIS_LABEL_INTERVAL_DAYS = 5;

interface Props {
  range: DateRange;
  days: readonly DailyTotals[];
  height: number;
}

export function DailyEarningsChart({ range, days, height }: Props): ReactNode {
  const { entries } = useMessages();
  const { formatDate } = useFormatters();
  const today = useToday();
  const dates = listDatesInRange(range);

  function getAxisLabel(date: CalendarDate, index: number): string | null {
    if (dates.length <= DAYS_PER_WEEK) return capitalizeText(formatDate(date, 'shortWeekday'));
    return index % AXIS_LABEL_INTERVAL_DAYS === 0 ? String(getDayOfMonth(date)) : null;
  }

  const bars = dates.map((date, index) => ({
    date,
    axisLabel: getAxisLabel(date, index),
    amountCents: getEarningsOnDate(days, date),
    isCurrent: date === today,
  }));

  return (
    <AmountChart
      title={entries.dailyEarnings}
      bars={bars}
      dateStyle="weekdayDayMonth"
      height={height}
    />
  );
}
