import type { RecordSet } from '@/features/backup/record-set';
import { SEED_KEYS, type SeedKey } from '@/features/lookups/schema';
import type { CalendarDate } from '@/utils/dates';

import type { Random } from './random';

export const PLATFORM_NAMES = ['Uber', 'DoorDash', 'Lyft'];

export type LedgerRecords = Pick<RecordSet, 'platforms' | 'categories' | 'earnings' | 'expenses'>;

export interface EntryFields {
  date: CalendarDate;
  amountCents: number;
  note: string | null;
}

interface LedgerBuilder {
  records: LedgerRecords;
  addEarning(platformId: string, fields: EntryFields): void;
  addExpense(categoryId: SeedKey, fields: EntryFields, vehicleId?: string): void;
}

/** A platform's id is its name, and a category's id is its seed key. */
export function createLedgerBuilder(
  random: Random,
  categoryNames: Record<SeedKey, string>,
): LedgerBuilder {
  const records: LedgerRecords = {
    platforms: PLATFORM_NAMES.map((name, colorIndex) => ({
      id: name,
      name,
      archived: false,
      colorIndex,
      createdAt: new Date(0).toISOString(),
    })),
    categories: SEED_KEYS.map((seedKey, colorIndex) => ({
      id: seedKey,
      name: categoryNames[seedKey],
      archived: false,
      colorIndex,
      seedKey,
    })),
    earnings: [],
    expenses: [],
  };

  function buildEntry(
    fields: EntryFields,
  ): EntryFields & Record<'id' | 'createdAt' | 'updatedAt', string> {
    const createdAt = `${fields.date}T00:${random.getInteger(10, 59)}:00.000Z`;
    return { ...fields, id: random.generateId(), createdAt, updatedAt: createdAt };
  }

  return {
    records,
    addEarning(platformId, fields) {
      records.earnings.push({ ...buildEntry(fields), platformId });
    },
    addExpense(categoryId, fields, vehicleId) {
      records.expenses.push({
        ...buildEntry(fields),
        categoryId,
        vehicleId: vehicleId ?? null,
        recurringExpenseId: null,
      });
    },
  };
}
