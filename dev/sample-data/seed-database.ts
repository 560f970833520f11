import { openDatabase } from '@/database/database';
import { insertRecords } from '@/features/backup/repository';
import { listLookups } from '@/features/lookups/repository';
import { getMessages } from '@/i18n/catalogs';
import type { SqlConnection } from '@/services/sql-connection';
import { toCalendarDate } from '@/utils/dates';

import { generateLargeLedger } from './large-ledger';
import { generateSampleRecords } from './sample-records';

/** Leaves a database that the app has already started on unchanged, so a reload keeps edits. */
export async function seedEmptyDatabase(
  rawConnection: SqlConnection,
  seedName: string,
): Promise<void> {
  const database = await openDatabase(rawConnection);
  const categories = await database.runQuery((connection) => listLookups(connection, 'category'));
  if (categories.length > 0) return;

  const today = toCalendarDate(new Date());
  const records =
    seedName === 'large'
      ? generateLargeLedger(today, 100_000, 1)
      : generateSampleRecords(today, getMessages(navigator.language).lookups.seedNames);
  await database.runTransaction((connection) => insertRecords(connection, records));
}
