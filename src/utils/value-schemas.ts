import { z } from 'zod/v3';

import { MAX_AMOUNT_CENTS } from './money';
import { isWithinLength, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, STORABLE_TEXT } from './text';

// 1900 to 2999, so that date arithmetic never leaves four-digit years.
const SUPPORTED_YEAR = /^(19|2\d)/;

// Built once: z.string().datetime() would compile this expression again for every value.
const TIMESTAMP = z.datetimeRegex({ offset: true, local: true });
// TIMESTAMP accepts any digits in the offset, and Date does not.
const PARSABLE_OFFSET = /T[\d:.]+(Z|[+-][01]\d:?[0-5]\d)?$/;

function createStoredTextSchema(minLength: number, maxLength: number): z.ZodType<string> {
  return z.string().superRefine((text, context) => {
    if (text.trim().length < minLength) {
      context.addIssue({ code: 'too_small', type: 'string', minimum: minLength, inclusive: true });
    } else if (!isWithinLength(text, maxLength)) {
      context.addIssue({ code: 'too_big', type: 'string', maximum: maxLength, inclusive: true });
    } else if (!STORABLE_TEXT.test(text)) {
      context.addIssue({ code: 'custom', message: 'Text contains U+0000 or a lone surrogate' });
    }
  });
}

/** An optional field may be absent or null. Both parse to null. */
export function createOptionalSchema<Schema extends z.ZodTypeAny>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.string().min(1).regex(STORABLE_TEXT);
export const calendarDateSchema = z.string().date().regex(SUPPORTED_YEAR);
export const timestampSchema = z
  .string()
  .regex(TIMESTAMP)
  .regex(SUPPORTED_YEAR)
  .regex(PARSABLE_OFFSET);
export const amountCentsSchema = z.number().int().positive().max(MAX_AMOUNT_CENTS);
export const nameSchema = createStoredTextSchema(1, MAX_NAME_LENGTH);
/** Accepts longer text than the forms do, because a backup may come from another program. */
export const titleSchema = createStoredTextSchema(1, MAX_NOTE_LENGTH);
export const noteSchema = createOptionalSchema(createStoredTextSchema(0, MAX_NOTE_LENGTH));
