import { MemoryConnection } from '@test/fakes/sql-connection';

import { migrateDatabase, NewerDatabaseError } from './migrate-database';

const CREATE_TABLE = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('original')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN priority INTEGER DEFAULT 1';

let connection;

function readState() {
  const [{ user_version: version }] = connection.selectRows('PRAGMA user_version');
  return { version, notes: connection.selectRows('SELECT * FROM notes') };
}

beforeEach(async () => {
  connection = await MemoryConnection.openConnection();
  await migrateDatabase(connection, [CREATE_TABLE]);
});

it('applies only the migrations after the stored version', async () => {
  await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(readState()).toEqual({ version: 2, notes: [{ text: 'original', priority: 1 }] });
});

it('leaves the database intact when a migration fails', async () => {
  const migration = migrateDatabase(connection, [CREATE_TABLE, 'DELETE FROM notes; INVALID SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(readState()).toEqual({ version: 1, notes: [{ text: 'original' }] });
});

it('refuses a database from a newer version without changing it', async () => {
  await connection.execAsync('PRAGMA user_version = 3');

  const migration = migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  await expect(migration).rejects.toThrow(NewerDatabaseError);
  expect(readState()).toEqual({ version: 3, notes: [{ text: 'original' }] });
});
