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

export function getOccurrenceAfter(
  { frequency, anchorDate }: RecurringExpense,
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
