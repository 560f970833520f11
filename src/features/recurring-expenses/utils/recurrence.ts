import {
  addCalendarDays,
  addCalendarMonths,
  countMonthsBetween,
  DAYS_PER_WEEK,
  MONTHS_PER_YEAR,
  type CalendarDate,
} from '@/utils/dates';
import { sumBy } from '@/utils/numbers';

import type { RecurringExpense } from '../schema';

const OCCURRENCES_PER_YEAR = { weekly: 52, monthly: MONTHS_PER_YEAR };

type Schedule = Pick<RecurringExpense, 'frequency' | 'anchorDate' | 'nextDate'>;

/** Returns the occurrences from `schedule.nextDate` through `today`, and the first one after them. */
export function calculateDueOccurrences(
  schedule: Schedule,
  today: CalendarDate,
): { dueDates: CalendarDate[]; nextDate: CalendarDate } {
  const dueDates: CalendarDate[] = [];
  let { nextDate } = schedule;
  while (nextDate <= today) {
    dueDates.push(nextDate);
    nextDate = getOccurrenceAfter(schedule, nextDate);
  }
  return { dueDates, nextDate };
}

function getOccurrenceAfter(
  { frequency, anchorDate }: Schedule,
  occurrenceDate: CalendarDate,
): CalendarDate {
  if (frequency === 'weekly') return addCalendarDays(occurrenceDate, DAYS_PER_WEEK);
  return addCalendarMonths(anchorDate, countMonthsBetween(anchorDate, occurrenceDate) + 1);
}

export function calculateMonthlyAverageCents(rules: readonly RecurringExpense[]): number {
  const yearlyCents = sumBy(
    rules,
    (rule) => rule.amountCents * OCCURRENCES_PER_YEAR[rule.frequency],
  );
  return Math.round(yearlyCents / MONTHS_PER_YEAR);
}
