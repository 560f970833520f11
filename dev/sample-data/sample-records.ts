import type { RecordSet } from '@/features/backup/record-set';
import type { SeedKey } from '@/features/lookups/schema';
import {
  addCalendarMonths,
  getDayOfMonth,
  getWeekdayIndex,
  listDatesInRange,
  type CalendarDate,
} from '@/utils/dates';

import { createLedgerBuilder } from './ledger-builder';
import { createRandom } from './random';
import { generateSampleVehicle, SAMPLE_VEHICLE_ID } from './sample-vehicle';

// Monday is the day off, and demand peaks on Friday and Saturday.
const DEMAND_BY_WEEKDAY = [0, 0.8, 0.9, 1, 1.4, 1.5, 0.8];
const RIDE_NOTES = [null, null, null, 'Airport run', 'Concert night', 'Rain bonus'];
const DELIVERY_NOTES = [null, null, 'Lunch rush', 'Dinner rush'];

/** Four months of one driver's work, ending on `today`. */
export function generateSampleRecords(
  today: CalendarDate,
  categoryNames: Record<SeedKey, string>,
): Partial<RecordSet> {
  const random = createRandom(7);
  const { records, addEarning, addExpense } = createLedgerBuilder(random, categoryNames);

  for (const date of listDatesInRange({
    startDate: addCalendarMonths(today, -4),
    endDate: today,
  })) {
    const demand = DEMAND_BY_WEEKDAY[getWeekdayIndex(date)] || Number(date === today);
    if (demand === 0) continue;

    function buildFields(minimumCents: number, maximumCents: number, note: string | null = null) {
      const amountCents =
        Math.round((random.getInteger(minimumCents, maximumCents) * demand) / 5) * 5;
      return { date, amountCents, note };
    }

    addEarning('Uber', buildFields(6_000, 10_500, random.pickItem(RIDE_NOTES)));
    addEarning('DoorDash', buildFields(2_500, 5_500, random.pickItem(DELIVERY_NOTES)));
    if (random.getInteger(1, 3) === 1) addEarning('Lyft', buildFields(2_000, 5_000));
    addExpense('fuel', buildFields(1_600, 2_600), SAMPLE_VEHICLE_ID);
    if (random.getInteger(1, 2) === 1) addExpense('food', buildFields(700, 1_300));
    if (getDayOfMonth(date) % 9 === 0) addExpense('fees', buildFields(300, 900, 'Parking'));
  }

  return { ...records, ...generateSampleVehicle(today) };
}
