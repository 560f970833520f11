import { z } from 'zod/v3';

import { DISTANCE_UNITS } from '@/utils/distance';
import { MAX_AMOUNT_CENTS } from '@/utils/money';
import { amountCentsSchema, createOptionalSchema } from '@/utils/value-schemas';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type ColorScheme = Exclude<ThemePreference, 'system'>;

export const MAX_DAY_END_HOUR = 6;

// Language, optional script, optional region. Intl throws a RangeError on a malformed tag.
const LOCALE_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

/** Accepts "pt_BR", and drops Unicode extensions such as "-u-mu-celsius". */
function simplifyLocaleTag(tag: string): string {
  return tag.replace(/_/g, '-').replace(/-u-.*/, '');
}

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  currency: z
    .string()
    .regex(/^[a-z]{3}$/i)
    .toUpperCase(),
  locale: z.string().transform(simplifyLocaleTag).pipe(z.string().regex(LOCALE_TAG)),
  distanceUnit: z
    .enum(DISTANCE_UNITS)
    .nullish()
    .transform((unit) => unit ?? 'km'),
  /** Until this hour, "today" is still the previous date. */
  dayEndHour: z
    .number()
    .int()
    .min(0)
    .max(MAX_DAY_END_HOUR)
    .nullish()
    .transform((hour) => hour ?? 0),
  dailyTargetCents: createOptionalSchema(amountCentsSchema),
  /** Fractional when the driver typed a cost per mile. */
  customCostCentsPerKm: createOptionalSchema(z.number().min(0).max(MAX_AMOUNT_CENTS)),
  addServiceToExpenses: z
    .boolean()
    .nullish()
    .transform((isEnabled) => isEnabled ?? false),
});

export type Settings = z.output<typeof settingsSchema>;
