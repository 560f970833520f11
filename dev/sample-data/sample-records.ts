import type { RecordSet } from '@/features/backup/record-set';
import type { SeedKey } from '@/features/lookups/schema';
import type { RecurringExpense } from '@/features/recurring-expenses/schema';
import type { WorkLog } from '@/features/work-logs/schema';
import {
  addCalendarDays,
  addCalendarMonths,
  getDayOfMonth,
  getWeekdayIndex,
  listDatesInRange,
  type CalendarDate,
} from '@/utils/dates';

import { createLedgerBuilder, type EntryFields } from './ledger-builder';
import { createRandom } from './random';
import { generateSampleVehicle, SAMPLE_VEHICLE_ID } from './sample-vehicle';

// Monday is the day off, and demand peaks on Friday and Saturday.
const DEMAND_BY_WEEKDAY = [0, 0.8, 0.9, 1, 1.4, 1.5, 0.8];
const RIDE_NOTES = [null, null, null, 'Airport run', 'Concert night', 'Rain bonus'];
const DELIVERY_NOTES = [null, null, 'Lunch rush', 'Dinner rush'];

const MONTHLY_COSTS = [
  { name: 'Phone plan', amountCents: 3_500, categoryId: 'mobileData', dayOffset: 12 },
  { name: 'Insurance', amountCents: 9_200, categoryId: 'fees', dayOffset: 17 },
];

/** The rules start in the past, so the app generates their expenses at its first start. */
function generateRecurringExpenses(startDate: CalendarDate): RecurringExpense[] {
  return MONTHLY_COSTS.map(({ dayOffset, ...cost }) => {
    const anchorDate = addCalendarDays(startDate, dayOffset);
    const createdAt = `${startDate}T12:00:00.000Z`;
    return {
      ...cost,
      id: cost.name,
      frequency: 'monthly',
      anchorDate,
      nextDate: anchorDate,
      createdAt,
    };
  });
}

/** Four months of one driver's work, ending on `today`. */
export function generateSampleRecords(
  today: CalendarDate,
  categoryNames: Record<SeedKey, string>,
): Partial<RecordSet> {
  const random = createRandom(7);
  const { records, addEarning, addExpense } = createLedgerBuilder(random, categoryNames);
  const startDate = addCalendarMonths(today, -4);
  const workLogs: WorkLog[] = [];

  for (const date of listDatesInRange({ startDate, endDate: today })) {
    const demand = DEMAND_BY_WEEKDAY[getWeekdayIndex(date)] || Number(date === today);
    if (demand === 0) continue;

    function scaleByDemand(minimum: number, maximum: number): number {
      return Math.round((random.getInteger(minimum, maximum) * demand) / 5) * 5;
    }

    function buildFields(
      minimumCents: number,
      maximumCents: number,
      note: string | null = null,
    ): EntryFields {
      return { date, amountCents: scaleByDemand(minimumCents, maximumCents), note };
    }

    if (random.getInteger(1, 3) === 1) addEarning('Lyft', buildFields(2_000, 5_000));
    addEarning('DoorDash', buildFields(2_500, 5_500, random.pickItem(DELIVERY_NOTES)));
    addEarning('Uber', buildFields(6_000, 10_500, random.pickItem(RIDE_NOTES)));
    if (random.getInteger(1, 2) === 1) addExpense('food', buildFields(700, 1_300));
    if (getDayOfMonth(date) % 9 === 0) addExpense('fees', buildFields(300, 900, 'Parking'));
    addExpense('fuel', buildFields(1_600, 2_600), SAMPLE_VEHICLE_ID);

    if (date < today)
      workLogs.push({
        date,
        durationMinutes: scaleByDemand(320, 400),
        distanceKm: scaleByDemand(85, 115),
      });
  }

  return {
    ...records,
    ...generateSampleVehicle(today),
    workLogs,
    recurringExpenses: generateRecurringExpenses(startDate),
  };
}
