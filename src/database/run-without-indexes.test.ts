import { listIndexes } from '@test/database';
import { MemoryConnection } from '@test/fakes/sql-connection';

import { runWithoutIndexes } from './run-without-indexes';

let connection;

beforeEach(async () => {
  connection = await MemoryConnection.openConnection();
  await connection.execAsync(`
    CREATE TABLE items (code TEXT, date TEXT);
    CREATE UNIQUE INDEX itemsByCode ON items (code);
    CREATE INDEX itemsByDate ON items (date)`);
});

it('keeps only the unique indexes while the task runs', async () => {
  let indexes;

  await runWithoutIndexes(connection, async () => {
    indexes = listIndexes(connection);
  });

  expect(indexes).toMatchObject([{ name: 'itemsByCode' }]);
});

it('restores every index after the task', async () => {
  const expectedIndexes = listIndexes(connection);

  await runWithoutIndexes(connection, () => connection.execAsync('DELETE FROM items'));

  expect(listIndexes(connection)).toEqual(expectedIndexes);
});
