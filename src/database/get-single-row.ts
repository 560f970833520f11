import type { SqlConnection, SqlValue } from '@/services/sql-connection';

/** For a statement that always returns a row, such as an aggregate without GROUP BY. */
export async function getSingleRow<Row>(
  connection: SqlConnection,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const row = await connection.getFirstAsync<Row>(source, parameters);
  if (row === null) throw new Error(`Statement returned no row: ${source}`);
  return row;
}
