import { useState } from 'react';

import { useTripDistanceSchema } from '@/features/work-logs/hooks/use-trip-distance-schema';
import { MAX_DURATION_MINUTES } from '@/features/work-logs/schema';
import { allowBlank, useFieldSchemas, type FieldSchema } from '@/hooks/use-field-schemas';

import type { Ride } from '../utils/ride-profit';

/** A field that is parsed on every keystroke. `value` is null while it is blank or invalid. */
export interface LiveField {
  text: string;
  setText: (text: string) => void;
  value: number | null;
  errorMessage: string | undefined;
}

export interface RideFields {
  pay: LiveField;
  distance: LiveField;
  duration: LiveField;
  /** Null until the pay and the distance are valid. */
  ride: Ride | null;
}

function useLiveField(schema: FieldSchema<number>): LiveField {
  const [text, setText] = useState('');
  const { data: value = null, error } = allowBlank(schema).safeParse(text);
  return { text, setText, value, errorMessage: error?.issues[0]?.message };
}

export function useRideFields(): RideFields {
  const { createAmountSchema, createNumberSchema } = useFieldSchemas();
  const pay = useLiveField(createAmountSchema());
  const distance = useLiveField(useTripDistanceSchema());
  const duration = useLiveField(
    createNumberSchema({ fractionDigits: 0, minimum: 1, maximum: MAX_DURATION_MINUTES }),
  );

  const ride =
    pay.value !== null && distance.value !== null
      ? { payCents: pay.value, distance: distance.value, durationMinutes: duration.value }
      : null;
  return { pay, distance, duration, ride };
}
