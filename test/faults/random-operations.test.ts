import * as fc from 'fast-check';

import { replaceAllRecords } from '@/features/backup/repository';
import { deleteEntry, listDailyTotals, upsertEntry } from '@/features/entries/repository';
import { calculateTotals } from '@/features/entries/utils/totals';
import { setLookupArchived } from '@/features/lookups/repository';
import { deleteVehicle } from '@/features/vehicles/vehicle-repository';
import { getMonthRange } from '@/utils/dates';
import { amountCentsArbitrary, dateArbitrary, recordSetArbitrary } from '@test/arbitraries';
import { buildEntry } from '@test/builders';
import { createTestDatabase } from '@test/database';

// Each operation changes the database, and returns the new state of an in-memory list of entries.

function listModelEntries({ earnings, expenses }) {
  return [
    ...earnings.map((earning) => ({ ...earning, kind: 'earning' })),
    ...expenses.map((expense) => ({ ...expense, kind: 'expense' })),
  ];
}

function excludeEntry(entries, { kind, id }) {
  return entries.filter((entry) => entry.kind !== kind || entry.id !== id);
}

function sumJanuaryCents(entries, kind) {
  return entries
    .filter((entry) => entry.kind === kind && entry.date.startsWith('2027-01'))
    .reduce((total, entry) => total + entry.amountCents, 0);
}

const parentId = fc.constantFrom('0', '1', '2');
// With so few ids, a save often edits an existing entry.
const entryKey = { kind: fc.constantFrom('earning', 'expense'), id: fc.nat(9).map(String) };

const saveOperation = fc
  .record({
    ...entryKey,
    lookupId: parentId,
    amountCents: amountCentsArbitrary,
    date: dateArbitrary,
  })
  .map((fields) => async (connection, entries) => {
    await upsertEntry(connection, buildEntry(fields));
    return [...excludeEntry(entries, fields), fields];
  });

const deleteOperation = fc.record(entryKey).map((key) => async (connection, entries) => {
  await deleteEntry(connection, key);
  return excludeEntry(entries, key);
});

const archiveOperation = fc
  .record({ kind: fc.constantFrom('platform', 'category'), id: parentId })
  .map((key) => async (connection, entries) => {
    await setLookupArchived(connection, key, true);
    return entries;
  });

const deleteVehicleOperation = parentId.map((id) => async (connection, entries) => {
  await deleteVehicle(connection, id);
  return entries;
});

const importOperation = recordSetArbitrary.map((records) => async (connection) => {
  await replaceAllRecords(connection, records);
  return listModelEntries(records);
});

const operations = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: saveOperation },
    deleteOperation,
    archiveOperation,
    deleteVehicleOperation,
    importOperation,
  ),
  { minLength: 25 },
);

it('keeps the totals equal to an in-memory sum through any sequence of operations', async () => {
  const property = fc.asyncProperty(recordSetArbitrary, operations, async (records, sequence) => {
    const { connection, database } = await createTestDatabase(records);
    let entries = listModelEntries(records);

    for (const runOperation of sequence) {
      entries = await database.runTransaction(() => runOperation(connection, entries));

      expect(
        calculateTotals(await listDailyTotals(connection, getMonthRange('2027-01'))),
      ).toMatchObject({
        earningsCents: sumJanuaryCents(entries, 'earning'),
        expensesCents: sumJanuaryCents(entries, 'expense'),
      });
      expect(connection.selectRows('PRAGMA foreign_key_check')).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 6, numRuns: 30 });
});
