import { z } from 'zod/v3';

import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useClockDate } from '@/providers/TodayProvider';
import type { CalendarDate } from '@/utils/dates';
import { MAX_AMOUNT_CENTS, parseAmountCents } from '@/utils/money';
import {
  parseScaledInteger,
  type NumberError,
  type NumberLimits,
  type NumberResult,
} from '@/utils/numbers';
import { isWithinLength, STORABLE_TEXT } from '@/utils/text';

/** Parses the typed text of one field into `Value`, or fails with a localized message. */
export type FieldSchema<Value> = z.ZodType<Value, z.ZodTypeDef, string>;

interface FieldSchemas {
  createAmountSchema: (minimumCents?: 0 | 1) => FieldSchema<number>;
  createNumberSchema: (limits: NumberLimits) => FieldSchema<number>;
  createTextSchema: (maxLength: number, emptyMessage?: string) => FieldSchema<string>;
  createPastDateSchema: () => FieldSchema<CalendarDate>;
}

/** Makes a field optional: blank text parses to null. */
export function allowBlank<Value>(schema: FieldSchema<Value>): FieldSchema<Value | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

function createParserSchema(
  parseText: (text: string) => NumberResult,
  errorMessages: Record<NumberError, string>,
): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: errorMessages[result.error], fatal: true });
    return z.NEVER;
  });
}

export function useFieldSchemas(): FieldSchemas {
  const { validation } = useMessages();
  const { notation, formatMoney, formatNumber } = useFormatters();
  const clockDate = useClockDate();
  const decimalsMessages = [
    validation.wholeNumber,
    validation.oneDecimal,
    validation.twoDecimals,
  ] as const;

  return {
    createAmountSchema: (minimumCents = 1) =>
      createParserSchema((text) => parseAmountCents(text, notation, minimumCents), {
        empty: validation.amountRequired,
        malformed: validation.amountMalformed(notation.decimalSeparator),
        negative: validation.negative,
        tooManyDecimals: validation.twoDecimals,
        belowMinimum: validation.amountNotPositive,
        aboveMaximum: validation.maximum(formatMoney(MAX_AMOUNT_CENTS)),
      }),

    createNumberSchema: (limits) =>
      createParserSchema((text) => parseScaledInteger(text, notation.decimalSeparator, limits), {
        empty: validation.numberRequired,
        malformed: validation.numberMalformed,
        negative: validation.negative,
        tooManyDecimals: decimalsMessages[limits.fractionDigits],
        belowMinimum: validation.minimum(
          formatNumber(limits.minimum / 10 ** limits.fractionDigits),
        ),
        aboveMaximum: validation.maximum(
          formatNumber(limits.maximum / 10 ** limits.fractionDigits),
        ),
      }),

    createTextSchema: (maxLength, emptyMessage) =>
      z
        .string()
        .trim()
        .min(1, emptyMessage ?? validation.nameRequired)
        .regex(STORABLE_TEXT, validation.unsupportedCharacter)
        .refine((text) => isWithinLength(text, maxLength), validation.tooLong(maxLength)),

    createPastDateSchema: () =>
      z.string().refine((date) => date <= clockDate, validation.futureDate),
  };
}
