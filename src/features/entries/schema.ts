import { z } from 'zod/v3';

import type { LookupKind, SeedKey } from '@/features/lookups/schema';
import {
  amountCentsSchema,
  calendarDateSchema,
  createOptionalSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from '@/utils/value-schemas';

const entrySchema = z.object({
  id: idSchema,
  amountCents: amountCentsSchema,
  date: calendarDateSchema,
  note: noteSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const earningSchema = entrySchema.extend({ platformId: idSchema });

export const expenseSchema = entrySchema.extend({
  categoryId: idSchema,
  vehicleId: createOptionalSchema(idSchema),
  recurringExpenseId: createOptionalSchema(idSchema),
});

export const ENTRY_KINDS = ['earning', 'expense'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const ENTRY_FILTERS = ['all', ...ENTRY_KINDS] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

export const LOOKUP_KINDS: Record<EntryKind, LookupKind> = {
  earning: 'platform',
  expense: 'category',
};

/** An earning or an expense, as the form and the list handle both. */
export interface Entry extends z.output<typeof entrySchema> {
  kind: EntryKind;
  /** The `platformId` of an earning, or the `categoryId` of an expense. */
  lookupId: string;
  vehicleId: string | null;
  recurringExpenseId: string | null;
}

export interface EntryDetails extends Entry {
  lookupName: string;
  colorIndex: number;
  seedKey: SeedKey | null;
  vehicleName: string | null;
}
