import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getEarlierDate,
  getMonthRange,
  getWeekdayIndex,
  getYear,
  toCalendarMonth,
  type CalendarDate,
  type DateRange,
} from '@/utils/dates';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** Returns the period that contains `date`. A week starts on Monday. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate): Period {
  switch (unit) {
    case 'week': {
      const startDate = addCalendarDays(date, -getWeekdayIndex(date));
      return { unit, startDate, endDate: addCalendarDays(startDate, DAYS_PER_WEEK - 1) };
    }
    case 'month':
      return { unit, ...getMonthRange(toCalendarMonth(date)) };
    case 'year':
      return { unit, startDate: `${getYear(date)}-01-01`, endDate: `${getYear(date)}-12-31` };
  }
}

/** Returns the previous period, cut to the same number of days while `period` is in progress. */
export function getComparisonRange(period: Period, today: CalendarDate): DateRange {
  const { startDate, endDate } = getPeriod(period.unit, addCalendarDays(period.startDate, -1));
  if (period.endDate < today) return { startDate, endDate };

  const equivalentDate = addCalendarDays(startDate, countDaysBetween(period.startDate, today));
  return { startDate, endDate: getEarlierDate(equivalentDate, endDate) };
}
