import type { SqlConnection } from '@/services/sql-connection';
import { normalizeText } from '@/utils/text';

import type { Lookup, LookupKey, LookupKind, SeedKey } from './schema';

const TABLES: Record<LookupKind, string> = { platform: 'platforms', category: 'categories' };

type LookupRow = Omit<Lookup, 'archived' | 'isUsed'> & { archived: 0 | 1; isUsed: 0 | 1 };

interface NewLookup extends LookupKey {
  name: string;
  createdAt: string;
  seedKey?: SeedKey;
}

/** Includes archived lookups, in the order of their creation. */
export async function listLookups(connection: SqlConnection, kind: LookupKind): Promise<Lookup[]> {
  const rows = await connection.getAllAsync<LookupRow>(
    `SELECT kind, id, name, archived, colorIndex, seedKey, isUsed FROM lookups
     WHERE kind = ? ORDER BY sequence`,
    [kind],
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1, isUsed: row.isUsed === 1 }));
}

/** Returns the id of the lookup with this name, which it restores or inserts as needed. */
export async function findOrInsertLookup(
  connection: SqlConnection,
  lookup: NewLookup,
): Promise<string> {
  const existingId = await findLookupIdByName(connection, lookup.kind, lookup.name);
  if (existingId === null) {
    await insertLookup(connection, lookup);
    return lookup.id;
  }
  await setLookupArchived(connection, { kind: lookup.kind, id: existingId }, false);
  return existingId;
}

export async function setLookupArchived(
  connection: SqlConnection,
  { kind, id }: LookupKey,
  archived: boolean,
): Promise<void> {
  await connection.runAsync(`UPDATE ${TABLES[kind]} SET archived = ? WHERE id = ?`, [
    Number(archived),
    id,
  ]);
}

/** Returns false, with nothing changed, when another lookup of this kind has that name. */
export async function renameLookup(
  connection: SqlConnection,
  { kind, id }: LookupKey,
  name: string,
): Promise<boolean> {
  const existingId = await findLookupIdByName(connection, kind, name);
  if (existingId !== null && existingId !== id) return false;
  await connection.runAsync(
    `UPDATE ${TABLES[kind]} SET name = ?, normalizedName = ? WHERE id = ?`,
    [name, normalizeText(name), id],
  );
  return true;
}

/** A foreign key rejects the deletion of a lookup that is in use. */
export async function deleteLookup(
  connection: SqlConnection,
  { kind, id }: LookupKey,
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${TABLES[kind]} WHERE id = ?`, [id]);
}

async function findLookupIdByName(
  connection: SqlConnection,
  kind: LookupKind,
  name: string,
): Promise<string | null> {
  const row = await connection.getFirstAsync<{ id: string }>(
    `SELECT id FROM ${TABLES[kind]} WHERE normalizedName = ?`,
    [normalizeText(name)],
  );
  return row?.id ?? null;
}

async function insertLookup(connection: SqlConnection, lookup: NewLookup): Promise<void> {
  const table = TABLES[lookup.kind];
  const [ownColumn, ownValue] =
    lookup.kind === 'platform' ? ['createdAt', lookup.createdAt] : ['seedKey', lookup.seedKey];
  await connection.runAsync(
    `INSERT INTO ${table} (id, name, normalizedName, ${ownColumn}, colorIndex)
     VALUES (?, ?, ?, ?, (SELECT coalesce(max(colorIndex) + 1, 0) FROM ${table}))`,
    [lookup.id, lookup.name, normalizeText(lookup.name), ownValue ?? null],
  );
}
