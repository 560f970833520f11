import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { toLocalInstant } from '@/utils/dates';

import type { DatePickerProps } from '../date-picker';

interface InstantBounds {
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native pickers compare instants, so each bound has to cover its whole day. */
export function getInstantBounds({ minimumDate, maximumDate }: DatePickerProps): InstantBounds {
  return {
    minimumDate: minimumDate ? startOfDay(toLocalInstant(minimumDate)) : undefined,
    maximumDate: maximumDate ? endOfDay(toLocalInstant(maximumDate)) : undefined,
  };
}
