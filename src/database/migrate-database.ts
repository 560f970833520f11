import type { SqlConnection } from '@/services/sql-connection';

import { getSingleRow } from './get-single-row';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { runInTransaction } from './transaction';

/** `PRAGMA user_version` is the count of applied migrations. Never edit a released one. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {}

export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const row = await getSingleRow<{ user_version: number }>(connection, 'PRAGMA user_version');
  let version = row.user_version;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${version} exceeds the latest known version ${migrations.length}`,
    );
  }

  for (const migration of migrations.slice(version)) {
    version += 1;
    const source = `${migration}; PRAGMA user_version = ${version}`;
    await runInTransaction(connection, () => connection.execAsync(source));
  }
}
