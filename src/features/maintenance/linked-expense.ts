import { deleteEntry, upsertEntry } from '@/features/entries/repository';
import type { Entry } from '@/features/entries/schema';
import { findOrInsertLookup, listLookups } from '@/features/lookups/repository';
import type { SqlConnection } from '@/services/sql-connection';

import type { ServiceRecord } from './schema';

type UnlinkedRecord = Omit<ServiceRecord, 'expenseId'>;

interface InsertOptions {
  /** Used when the driver has deleted the seeded Maintenance category. */
  categoryName: string;
  createdAt: string;
  generateId: () => string;
}

interface UpdateOptions {
  previousRecord: ServiceRecord;
  expense: Entry;
  updatedAt: string;
}

/** Returns the id of the new expense, or null for a free service. */
export async function insertLinkedExpense(
  connection: SqlConnection,
  record: UnlinkedRecord,
  options: InsertOptions,
): Promise<string | null> {
  if (record.costCents === 0) return null;
  const id = options.generateId();
  await upsertEntry(connection, {
    kind: 'expense',
    id,
    amountCents: record.costCents,
    date: record.date,
    lookupId: await getMaintenanceCategoryId(connection, options),
    vehicleId: record.vehicleId,
    recurringExpenseId: null,
    note: record.serviceType,
    createdAt: options.createdAt,
    updatedAt: options.createdAt,
  });
  return id;
}

/**
 * Copies only the values that changed, so that an edit made to the expense itself survives.
 * Returns the id of the expense, or null when a cost of 0 deleted it.
 */
export async function updateLinkedExpense(
  connection: SqlConnection,
  { costCents, date }: UnlinkedRecord,
  { previousRecord, expense, updatedAt }: UpdateOptions,
): Promise<string | null> {
  if (costCents === 0) {
    await deleteEntry(connection, expense);
    return null;
  }
  await upsertEntry(connection, {
    ...expense,
    amountCents: costCents === previousRecord.costCents ? expense.amountCents : costCents,
    date: date === previousRecord.date ? expense.date : date,
    updatedAt,
  });
  return expense.id;
}

async function getMaintenanceCategoryId(
  connection: SqlConnection,
  { categoryName: name, createdAt, generateId }: InsertOptions,
): Promise<string> {
  const seedKey = 'maintenance';
  const categories = await listLookups(connection, 'category');
  const category = categories.find((lookup) => lookup.seedKey === seedKey);
  if (category) return category.id;
  return findOrInsertLookup(connection, {
    kind: 'category',
    id: generateId(),
    name,
    seedKey,
    createdAt,
  });
}
