import { openDatabase } from '@/database/database';
import { TABLE_NAMES } from '@/features/backup/record-set';
import { replaceAllRecords } from '@/features/backup/repository';

import { buildBuckets, buildPlatform, buildSeedCategories } from './builders';
import { MemoryConnection } from './fakes/sql-connection';

/** Unless `records` overrides them, the database has the platform "Uber" and the seed categories. */
export async function createTestDatabase(records = {}) {
  const connection = await MemoryConnection.openConnection();
  const database = await openDatabase(connection);
  const allRecords = {
    buckets: buildBuckets(),
    platforms: [buildPlatform()],
    categories: buildSeedCategories(),
    ...records,
  };
  await database.runTransaction(() => replaceAllRecords(connection, allRecords));
  return { connection, database, listRows: (table) => listRows(connection, table) };
}

export function dumpDatabase(connection) {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, listRows(connection, table)]));
}

export function listIndexes(connection) {
  return connection.selectRows(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' ORDER BY name",
  );
}

export function listRows(connection, table) {
  return connection.selectRows(`SELECT * FROM ${table} ORDER BY rowid`);
}
