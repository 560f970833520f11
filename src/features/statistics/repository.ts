import type { Lookup, LookupKind } from '@/features/lookups/schema';
import type { SqlConnection } from '@/services/sql-connection';
import type { DateRange } from '@/utils/dates';

export interface LookupTotal extends Pick<Lookup, 'id' | 'name' | 'colorIndex'> {
  totalCents: number;
}

const SOURCES = {
  platform: { lookupTable: 'platforms', entryTable: 'earnings', foreignKey: 'platformId' },
  category: { lookupTable: 'categories', entryTable: 'expenses', foreignKey: 'categoryId' },
};

/** Returns earnings by platform, or expenses by category, largest first. */
export function listLookupTotals(
  connection: SqlConnection,
  kind: LookupKind,
  { startDate, endDate }: DateRange,
): Promise<LookupTotal[]> {
  const { lookupTable, entryTable, foreignKey } = SOURCES[kind];
  return connection.getAllAsync(
    `SELECT id, name, colorIndex, totalCents FROM ${lookupTable} JOIN (
       SELECT ${foreignKey} AS id, sum(amountCents) AS totalCents FROM ${entryTable}
       WHERE date BETWEEN ? AND ? GROUP BY ${foreignKey}
     ) USING (id) ORDER BY totalCents DESC`,
    [startDate, endDate],
  );
}
