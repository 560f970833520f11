import { useFieldSchemas, type FieldSchema } from '@/hooks/use-field-schemas';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { convertFromKm, convertToKm } from '@/utils/distance';

import { MAX_ODOMETER_KM } from '../schema';

const MAX_PLAUSIBLE_INCREASE_KM = 20_000;

interface OdometerValidation {
  /** Parses a whole number of the driver's distance unit into whole kilometers. */
  createDistanceSchema: (minimumKm?: number) => FieldSchema<number>;
  /** Asks about a reading that looks like a typing error. Resolves to whether to save it. */
  confirmReading: (currentKm: number, readingKm: number) => Promise<boolean>;
}

export function useOdometerValidation(): OdometerValidation {
  const { implausibleReading } = useMessages().vehicles;
  const { distanceUnit, formatDistance } = useFormatters();
  const { createNumberSchema } = useFieldSchemas();
  const { requestConfirmation } = useFeedback();

  return {
    createDistanceSchema: (minimumKm = 0) =>
      createNumberSchema({
        fractionDigits: 0,
        minimum: Math.round(convertFromKm(minimumKm, distanceUnit)),
        maximum: Math.floor(convertFromKm(MAX_ODOMETER_KM, distanceUnit)),
      }).transform((distance) =>
        Math.max(minimumKm, Math.round(convertToKm(distance, distanceUnit))),
      ),

    async confirmReading(currentKm, readingKm) {
      if (currentKm === 0 || readingKm - currentKm <= MAX_PLAUSIBLE_INCREASE_KM) return true;
      return requestConfirmation({
        ...implausibleReading,
        tone: 'warning',
        message: implausibleReading.message(formatDistance(currentKm), formatDistance(readingKm)),
      });
    },
  };
}
