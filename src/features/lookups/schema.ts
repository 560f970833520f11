import { z } from 'zod/v3';

import { createOptionalSchema, idSchema, nameSchema, timestampSchema } from '@/utils/value-schemas';

export const SEED_KEYS = ['fuel', 'food', 'mobileData', 'maintenance', 'fees', 'other'] as const;

/** Identifies a seeded category, also after a rename. */
export type SeedKey = (typeof SEED_KEYS)[number];

const lookupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  archived: z.boolean(),
  colorIndex: createOptionalSchema(z.number().int().min(0).safe()),
});

export const platformSchema = lookupSchema.extend({ createdAt: timestampSchema });
export const categorySchema = lookupSchema.extend({
  seedKey: createOptionalSchema(z.enum(SEED_KEYS)),
});

export type Category = z.output<typeof categorySchema>;

export type LookupKind = 'platform' | 'category';

/** What a platform and an expense category have in common. */
export interface Lookup {
  kind: LookupKind;
  id: string;
  name: string;
  archived: boolean;
  colorIndex: number;
  seedKey: SeedKey | null;
  /** A lookup that any record references can be archived, but not deleted. */
  isUsed: boolean;
}

export type LookupKey = Pick<Lookup, 'kind' | 'id'>;
