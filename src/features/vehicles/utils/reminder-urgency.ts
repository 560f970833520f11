import { countDaysBetween, type CalendarDate } from '@/utils/dates';

import type { ReminderDetails } from '../schema';

const KM_PER_DAY = 150;

/** Negative once the reminder is overdue. */
interface RemainingInterval {
  unit: 'days' | 'km';
  amount: number;
}

function convertToDays({ unit, amount }: RemainingInterval): number {
  return unit === 'km' ? amount / KM_PER_DAY : amount;
}

/** Returns the time or the distance that is left, whichever runs out first. */
export function getRemainingInterval(
  reminder: ReminderDetails,
  clockDate: CalendarDate,
): RemainingInterval {
  const { dueDate, dueOdometerKm, vehicleOdometerKm } = reminder;
  const days = dueDate === null ? Infinity : countDaysBetween(clockDate, dueDate);
  const distanceKm = dueOdometerKm === null ? Infinity : dueOdometerKm - vehicleOdometerKm;
  return days <= distanceKm / KM_PER_DAY
    ? { unit: 'days', amount: days }
    : { unit: 'km', amount: distanceKm };
}

/** Sorts due before pending, then by the fewest days left. */
export function sortByUrgency(
  reminders: readonly ReminderDetails[],
  clockDate: CalendarDate,
): ReminderDetails[] {
  function getDaysLeft(reminder: ReminderDetails): number {
    return convertToDays(getRemainingInterval(reminder, clockDate));
  }

  return [...reminders].sort((first, second) => {
    if (first.status !== second.status) return first.status === 'due' ? -1 : 1;
    return getDaysLeft(first) - getDaysLeft(second);
  });
}
