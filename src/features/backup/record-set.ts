import type { z } from 'zod/v3';

import { bucketSchema } from '@/features/allocation/schema';
import { earningSchema, expenseSchema } from '@/features/entries/schema';
import { categorySchema, platformSchema } from '@/features/lookups/schema';
import { serviceRecordSchema } from '@/features/maintenance/schema';
import { recurringExpenseSchema } from '@/features/recurring-expenses/schema';
import { reminderSchema, vehicleSchema } from '@/features/vehicles/schema';
import { workLogSchema } from '@/features/work-logs/schema';

/** The record schema of each table. A table comes after the tables that it references. */
export const RECORD_SCHEMAS = {
  platforms: platformSchema,
  categories: categorySchema,
  vehicles: vehicleSchema,
  recurringExpenses: recurringExpenseSchema,
  earnings: earningSchema,
  expenses: expenseSchema,
  buckets: bucketSchema,
  serviceRecords: serviceRecordSchema,
  reminders: reminderSchema,
  workLogs: workLogSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

/** The whole content of the database. */
export type RecordSet = { [Table in TableName]: z.output<(typeof RECORD_SCHEMAS)[Table]>[] };

/** A record of any table. */
export type Row = Record<string, string | number | boolean | null>;

/** A backup file may omit these lists. */
export const OPTIONAL_TABLES: readonly TableName[] = ['recurringExpenses', 'workLogs'];

export function getPrimaryKey(table: TableName): string {
  if (table === 'buckets') return 'key';
  return table === 'workLogs' ? 'date' : 'id';
}

export function collectIds(records: readonly { id: string }[]): ReadonlySet<unknown> {
  return new Set(records.map((record) => record.id));
}
