import { useFieldSchemas, type FieldSchema } from '@/hooks/use-field-schemas';
import { useFormatters } from '@/i18n/LocaleProvider';
import { convertFromKm } from '@/utils/distance';

import { MAX_DAILY_DISTANCE_KM } from '../schema';

/** Parses a distance with at most one decimal. The result is in the driver's distance unit. */
export function useTripDistanceSchema(): FieldSchema<number> {
  const { distanceUnit } = useFormatters();
  const maximumTenths = Math.floor(convertFromKm(MAX_DAILY_DISTANCE_KM, distanceUnit)) * 10;
  return useFieldSchemas()
    .createNumberSchema({ fractionDigits: 1, minimum: 1, maximum: maximumTenths })
    .transform((tenths) => tenths / 10);
}
