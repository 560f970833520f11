import { parseBackup } from '@/features/backup/parse-backup';
import { replaceAllRecords } from '@/features/backup/repository';
import { serializeBackup } from '@/features/backup/serialize-backup';
import { upsertEntry } from '@/features/entries/repository';
import { findOrInsertLookup } from '@/features/lookups/repository';
import { buildBackupJson } from '@test/backup-files';
import { buildEntry, buildPlatform } from '@test/builders';
import { createTestDatabase } from '@test/database';

const SETTINGS = { theme: 'system', currency: 'USD', locale: 'en-US' };

function saveEarningOnNewPlatform(database, id) {
  return database.runTransaction(async (connection) => {
    await findOrInsertLookup(connection, buildPlatform({ kind: 'platform', id, name: id }));
    await upsertEntry(connection, buildEntry({ id, lookupId: id }));
  });
}

it('loses none of 50 overlapping saves', async () => {
  const { database, listRows } = await createTestDatabase();

  await Promise.all(
    Array.from({ length: 50 }, (_, index) => saveEarningOnNewPlatform(database, `${index}`)),
  );

  expect(listRows('earnings')).toHaveLength(50);
});

it('exports a consistent snapshot between two overlapping saves', async () => {
  const { database, listRows } = await createTestDatabase({ platforms: [] });

  const [, json] = await Promise.all([
    saveEarningOnNewPlatform(database, 'before'),
    database.runQuery((connection) => serializeBackup(connection, SETTINGS, new Date())),
    saveEarningOnNewPlatform(database, 'after'),
  ]);

  const { records } = await parseBackup(json);
  expect(records).toMatchObject({ platforms: [{ id: 'before' }], earnings: [{ id: 'before' }] });
  expect(listRows('earnings')).toHaveLength(2);
});

it('applies a save that overlaps an import on top of the imported data', async () => {
  const { database, listRows } = await createTestDatabase();
  const { records } = await parseBackup(buildBackupJson());

  await Promise.all([
    database.runTransaction((connection) => replaceAllRecords(connection, records)),
    saveEarningOnNewPlatform(database, 'saved'),
  ]);

  expect(listRows('earnings')).toMatchObject([{ id: 'e1' }, { id: 'saved' }]);
});
