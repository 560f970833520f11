import type { SqlConnection } from '@/services/sql-connection';

/**
 * For a bulk write, where building each index once is faster than updating it for every row. Call
 * it inside a transaction, whose rollback restores the indexes when `task` fails.
 */
export async function runWithoutIndexes(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  // Primary keys and unique indexes stay, so every constraint is still enforced.
  const indexes = await connection.getAllAsync<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE sql LIKE 'CREATE INDEX %'",
    [],
  );
  for (const { name } of indexes) await connection.execAsync(`DROP INDEX ${name}`);
  await task();
  for (const { sql } of indexes) await connection.execAsync(sql);
}
