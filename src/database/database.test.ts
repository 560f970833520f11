import { upsertEntry } from '@/features/entries/repository';
import { buildEntry } from '@test/builders';
import { createTestDatabase } from '@test/database';

async function insertThenFail(connection) {
  await upsertEntry(connection, buildEntry({ id: 'rolled-back' }));
  throw new Error('Injected task failure');
}

it('rolls back a transaction whose task rejects', async () => {
  const { database, listRows } = await createTestDatabase();

  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('Injected task failure');

  expect(listRows('earnings')).toEqual([]);
});

it('keeps a write that overlaps a failing transaction', async () => {
  const { database, listRows } = await createTestDatabase();

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runTransaction((connection) =>
      upsertEntry(connection, buildEntry({ id: 'committed' })),
    ),
  ]);

  expect(listRows('earnings')).toMatchObject([{ id: 'committed' }]);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const { database } = await createTestDatabase();

  const transaction = database.runTransaction(async (connection) => {
    await connection.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(transaction).rejects.toThrow('database or disk is full');
});

it('emits one change event per commit', async () => {
  const { database } = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await database.runTransaction((connection) => upsertEntry(connection, buildEntry()));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('emits no change event after a rollback', async () => {
  const { database } = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await Promise.allSettled([database.runTransaction(insertThenFail)]);

  expect(listener).not.toHaveBeenCalled();
});

it('emits no change event when a transaction changes no row', async () => {
  const { database } = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await database.runTransaction((connection) => connection.execAsync('DELETE FROM earnings'));

  expect(listener).not.toHaveBeenCalled();
});

it('enforces foreign keys', async () => {
  const { connection } = await createTestDatabase();

  await expect(upsertEntry(connection, buildEntry({ lookupId: 'missing' }))).rejects.toThrow(
    'FOREIGN KEY',
  );
});
