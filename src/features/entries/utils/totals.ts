import type { CalendarDate } from '@/utils/dates';
import { sumBy } from '@/utils/numbers';

import type { Entry } from '../schema';

export interface DailyTotals {
  date: CalendarDate;
  earningsCents: number;
  expensesCents: number;
}

export interface Totals {
  earningsCents: number;
  expensesCents: number;
  netCents: number;
}

export function calculateTotals(days: readonly DailyTotals[]): Totals {
  const earningsCents = sumBy(days, (day) => day.earningsCents);
  const expensesCents = sumBy(days, (day) => day.expensesCents);
  return { earningsCents, expensesCents, netCents: earningsCents - expensesCents };
}

export function getEarningsOnDate(days: readonly DailyTotals[], date: CalendarDate): number {
  return days.find((day) => day.date === date)?.earningsCents ?? 0;
}

/** Returns a negative amount for an expense. */
export function getSignedCents({ kind, amountCents }: Entry): number {
  return kind === 'earning' ? amountCents : -amountCents;
}
