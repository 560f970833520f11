import type { SqlConnection } from '@/services/sql-connection';
import { createEventEmitter, type Unsubscribe } from '@/utils/event-emitter';
import { createTaskQueue, type IsLowPriority } from '@/utils/task-queue';

import { getSingleRow } from './get-single-row';
import { migrateDatabase } from './migrate-database';
import { runInTransaction } from './transaction';

// Allocated on demand. An import of a large ledger would thrash the default cache of 2 MiB.
const MAX_CACHE_KIB = 32_768;

/** A task uses the connection that it receives. Calling the `Database` from a task deadlocks. */
export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  runQuery<Result>(task: DatabaseTask<Result>, isLowPriority?: IsLowPriority): Promise<Result>;
  /** Commits, and emits a change event if a row changed. On failure, rolls back and rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

/**
 * Puts one connection behind a queue. expo-sqlite's own helpers are unsuitable: one has no mutex,
 * and the other opens a second connection with foreign keys off.
 */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection);
  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${MAX_CACHE_KIB}`,
  );

  const enqueueTask = createTaskQueue();
  const changes = createEventEmitter();
  let previousChangeCount = await countChangedRows(connection);

  return {
    runQuery: (task, isLowPriority) => enqueueTask(() => task(connection), isLowPriority),
    runTransaction: (task) =>
      enqueueTask(async () => {
        const { result, changeCount } = await runInTransaction(connection, async () => ({
          result: await task(connection),
          changeCount: await countChangedRows(connection),
        }));
        if (changeCount !== previousChangeCount) changes.emit();
        previousChangeCount = changeCount;
        return result;
      }),
    subscribeToChanges: changes.subscribe,
  };
}

/** Counts the rows that the connection has inserted, updated or deleted since it opened. */
async function countChangedRows(connection: SqlConnection): Promise<number> {
  const row = await getSingleRow<{ rowCount: number }>(
    connection,
    'SELECT total_changes() AS rowCount',
  );
  return row.rowCount;
}
