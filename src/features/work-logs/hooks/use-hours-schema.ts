import { z } from 'zod/v3';

import { useFieldSchemas, type FieldSchema } from '@/hooks/use-field-schemas';
import { useMessages } from '@/i18n/LocaleProvider';

import { MINUTES_PER_HOUR } from '../schema';

const MAX_HOUR_TENTHS = 24 * 10;
const CLOCK_NOTATION = /^(\d{1,2})\s*[:h]\s*([0-5]\d)?$/i;
// "7.30" can mean 7 h 30 min or 7.3 hours.
const AMBIGUOUS_NOTATION = /^\d+[.,]\d\d$/;

/** Parses "7", "7.5", "7:30" or "7h30" into fractional hours. */
export function useHoursSchema(): FieldSchema<number> {
  const { workLogs } = useMessages();
  const tenthsSchema = useFieldSchemas().createNumberSchema({
    fractionDigits: 1,
    minimum: 0,
    maximum: MAX_HOUR_TENTHS,
  });

  return z
    .string()
    .trim()
    .transform((text, context) => {
      const [, hours, minutes = 0] = CLOCK_NOTATION.exec(text) ?? [];
      if (hours) return Number(hours) + Number(minutes) / MINUTES_PER_HOUR;

      const result = tenthsSchema.safeParse(text);
      if (result.success) return result.data / 10;

      const message = AMBIGUOUS_NOTATION.test(text)
        ? workLogs.ambiguousHours
        : result.error.issues[0]?.message;
      context.addIssue({ code: 'custom', message, fatal: true });
      return z.NEVER;
    });
}
