import { SEED_KEYS } from '@/features/lookups/schema';
import { lookups } from '@/i18n/messages/en/lookups';
import {
  addCalendarDays,
  getMonthRange,
  listDatesInRange,
  toCalendarMonth,
  type CalendarDate,
} from '@/utils/dates';

import { createLedgerBuilder, PLATFORM_NAMES, type LedgerRecords } from './ledger-builder';
import { createRandom } from './random';

const CURRENT_MONTH_ENTRY_COUNT = 300;
const PAST_ENTRIES_PER_DAY = 27;
const NOTES = [
  null,
  null,
  null,
  null,
  'Airport run',
  'Lunch rush',
  'Gorjeta do João',
  'Rain bonus',
];

/**
 * Generates 300 entries in the current month, and 27 a day before it until there are `entryCount`.
 * 100,000 entries span ten years. For one seed, a smaller ledger is a subset of a larger one.
 */
export function generateLargeLedger(
  today: CalendarDate,
  entryCount: number,
  seed: number,
): LedgerRecords {
  const random = createRandom(seed);
  const builder = createLedgerBuilder(random, lookups.seedNames);
  const { startDate } = getMonthRange(toCalendarMonth(today));
  const currentDates = listDatesInRange({ startDate, endDate: today });

  for (let index = 0; index < entryCount; index += 1) {
    const daysBeforeMonth = Math.ceil(
      (index + 1 - CURRENT_MONTH_ENTRY_COUNT) / PAST_ENTRIES_PER_DAY,
    );
    const date =
      daysBeforeMonth > 0
        ? addCalendarDays(startDate, -daysBeforeMonth)
        : random.pickItem(currentDates);
    const fields = {
      date,
      amountCents: random.getInteger(300, 2_500),
      note: random.pickItem(NOTES),
    };

    if (random.getInteger(1, 5) === 1) builder.addExpense(random.pickItem(SEED_KEYS), fields);
    else builder.addEarning(random.pickItem(PLATFORM_NAMES), fields);
  }

  // A real ledger is stored oldest first.
  builder.records.earnings.reverse();
  builder.records.expenses.reverse();
  return builder.records;
}
