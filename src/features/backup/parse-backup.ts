import { z } from 'zod/v3';

import { settingsSchema } from '@/config/settings';
import { sumBy } from '@/utils/numbers';
import { timestampSchema } from '@/utils/value-schemas';

import { BackupError, convertZodError, createFileError, type RecordLocation } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  type Backup,
  type ProgressListener,
} from './backup-format';
import {
  OPTIONAL_TABLES,
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type RecordSet,
  type TableName,
} from './record-set';
import { checkIntegrity } from './utils/check-integrity';
import { normalizeRecords } from './utils/normalize-records';

const RECORDS_PER_YIELD = 1_000;

const versionSchema = z
  .object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.number().int().min(1) })
  .passthrough();

/** Validates the whole file, or rejects with a `BackupError` that names the first problem. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const file = versionSchema.safeParse(parseJson(text)).data;
  if (!file) throw createFileError('wrongFormat');
  if (file.schemaVersion > BACKUP_SCHEMA_VERSION) throw createFileError('newerVersion');

  const exportedAt = timestampSchema.safeParse(file.exportedAt).data;
  if (!exportedAt) throw createFileError('exportDate');

  const settings = parseRecord(settingsSchema, file.settings, { section: 'settings' });
  const records = await parseRecordSet(file, onProgress);
  checkIntegrity(records);
  return { exportedAt, settings, records: normalizeRecords(records) };
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw createFileError('notJson');
  }
}

async function parseRecordSet(
  file: Record<string, unknown>,
  onProgress?: ProgressListener,
): Promise<RecordSet> {
  const totalCount = sumBy(TABLE_NAMES, (table) => getList(file, table).length);
  const records: Partial<Record<TableName, unknown[]>> = {};
  let parsedCount = 0;

  for (const table of TABLE_NAMES) {
    const parsedList: unknown[] = [];
    for (const [index, value] of getList(file, table).entries()) {
      parsedList.push(parseRecord(RECORD_SCHEMAS[table], value, { section: table, index }));
      parsedCount += 1;
      if (parsedCount % RECORDS_PER_YIELD === 0) {
        onProgress?.(parsedCount / totalCount);
        await yieldToEventLoop();
      }
    }
    records[table] = parsedList;
  }
  return records as RecordSet;
}

function getList(file: Record<string, unknown>, table: TableName): unknown[] {
  const list = OPTIONAL_TABLES.includes(table) ? (file[table] ?? []) : file[table];
  if (!Array.isArray(list)) throw new BackupError({ scope: 'list', table });
  return list;
}

function parseRecord<Schema extends z.ZodTypeAny>(
  schema: Schema,
  value: unknown,
  location: RecordLocation,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw convertZodError(location, result.error);
  return result.data;
}

/** Lets React render the progress and handle touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
