import { BUCKET_KEYS, TOTAL_PERCENT } from '@/features/allocation/schema';
import { sumPercents } from '@/features/allocation/utils/allocation';
import { normalizeText } from '@/utils/text';

import { createFieldError, createFileError } from '../backup-error';
import {
  collectIds,
  getPrimaryKey,
  TABLE_NAMES,
  type RecordSet,
  type Row,
  type TableName,
} from '../record-set';

type ParentTable = 'platforms' | 'categories' | 'vehicles';

/** Checks the rules that span several fields or records, and throws a `BackupError` on the first violation. */
export function checkIntegrity(records: RecordSet): void {
  for (const table of TABLE_NAMES) checkUnique(records, table, getPrimaryKey(table));
  checkUnique(records, 'platforms', 'name', normalizeText);
  checkUnique(records, 'categories', 'name', normalizeText);

  checkReferences(records, 'earnings', 'platformId', 'platforms');
  checkReferences(records, 'expenses', 'categoryId', 'categories');
  checkReferences(records, 'recurringExpenses', 'categoryId', 'categories');
  checkReferences(records, 'serviceRecords', 'vehicleId', 'vehicles');
  checkReferences(records, 'reminders', 'vehicleId', 'vehicles');

  checkEitherField(records, 'reminders', 'dueDate', 'dueOdometerKm');
  checkEitherField(records, 'workLogs', 'durationMinutes', 'distanceKm');

  const { buckets } = records;
  if (buckets.length !== BUCKET_KEYS.length || sumPercents(buckets) !== TOTAL_PERCENT) {
    throw createFileError('percentTotal');
  }
}

function checkUnique(
  records: RecordSet,
  section: TableName,
  field: string,
  normalizeValue: (value: string) => string = String,
): void {
  const seenValues = new Set<string>();
  records[section].forEach((row: Row, index) => {
    const value = normalizeValue(String(row[field]));
    if (seenValues.has(value)) throw createFieldError({ section, index }, field, 'duplicate');
    seenValues.add(value);
  });
}

function checkReferences(
  records: RecordSet,
  section: TableName,
  field: string,
  parentTable: ParentTable,
): void {
  const parentIds = collectIds(records[parentTable]);
  const index = records[section].findIndex((row: Row) => !parentIds.has(row[field]));
  if (index !== -1) throw createFieldError({ section, index }, field, 'unknownReference');
}

function checkEitherField(
  records: RecordSet,
  section: TableName,
  field: string,
  alternativeField: string,
): void {
  const index = records[section].findIndex(
    (row: Row) => row[field] === null && row[alternativeField] === null,
  );
  if (index !== -1) throw createFieldError({ section, index }, field, 'missing');
}
