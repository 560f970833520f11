import type { SqlConnection } from '@/services/sql-connection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK's rejection would hide `error`.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
