import * as fc from 'fast-check';

import { recordSetArbitrary } from '@test/arbitraries';
import { createTestDatabase, dumpDatabase } from '@test/database';

import { parseBackup } from './parse-backup';
import { NORMALIZED_COLUMNS } from './repository';
import { serializeBackup } from './serialize-backup';

const SETTINGS = {
  theme: 'dark',
  currency: 'BRL',
  locale: 'pt-BR',
  distanceUnit: 'mi',
  dayEndHour: 4,
  dailyTargetCents: 22_000,
  customCostCentsPerKm: 31.07,
  addServiceToExpenses: true,
};
const EXPORTED_AT = new Date('2027-01-23T17:00:00Z');

it('restores any data exactly through an export and an import', async () => {
  const property = fc.asyncProperty(recordSetArbitrary, async (records) => {
    const source = await createTestDatabase(records);

    const backup = await parseBackup(
      await serializeBackup(source.connection, SETTINGS, EXPORTED_AT),
    );
    const target = await createTestDatabase(backup.records);

    expect(backup).toEqual({ exportedAt: '2027-01-23T17:00:00.000Z', settings: SETTINGS, records });
    expect(dumpDatabase(target.connection)).toEqual(dumpDatabase(source.connection));
  });

  await fc.assert(property, { seed: 3, numRuns: 60 });
});

it('includes every table and every column that is not derived', async () => {
  const hasRowsInEveryTable = (records) => Object.values(records).every((rows) => rows.length > 0);
  const [records] = fc.sample(recordSetArbitrary.filter(hasRowsInEveryTable), {
    seed: 4,
    numRuns: 1,
  });
  const { connection } = await createTestDatabase(records);
  const columns = connection.selectRows(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table'`,
  );

  const backup = JSON.parse(await serializeBackup(connection, SETTINGS, EXPORTED_AT));

  const missingColumns = columns.filter(
    ({ tableName, columnName }) =>
      backup[tableName]?.[0][columnName] === undefined &&
      NORMALIZED_COLUMNS[tableName]?.name !== columnName,
  );
  expect(missingColumns).toEqual([]);
});
