import type { SqlConnection } from '@/services/sql-connection';

import type { Bucket } from './schema';

export function listBuckets(connection: SqlConnection): Promise<Bucket[]> {
  return connection.getAllAsync('SELECT * FROM buckets ORDER BY "order"', []);
}

export async function updateBucketPercents(
  connection: SqlConnection,
  buckets: readonly Bucket[],
): Promise<void> {
  for (const { key, percent } of buckets) {
    await connection.runAsync('UPDATE buckets SET percent = ? WHERE key = ?', [percent, key]);
  }
}
