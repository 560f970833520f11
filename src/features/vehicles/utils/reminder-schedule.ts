import {
  addCalendarDays,
  addCalendarMonths,
  toLocalInstant,
  type CalendarDate,
} from '@/utils/dates';

import { MAX_ODOMETER_KM, type Reminder } from '../schema';

export const NOTIFICATION_HOUR = 9;

type NotificationTiming = Pick<Reminder, 'dueDate' | 'notifyDaysBefore'>;
export type DuePoint = Pick<Reminder, 'dueDate' | 'dueOdometerKm'>;

/** A reminder without a due date has no notification. */
export function getNotificationTime({
  dueDate,
  notifyDaysBefore,
}: NotificationTiming): Date | null {
  if (dueDate === null) return null;
  return toLocalInstant(addCalendarDays(dueDate, -notifyDaysBefore), NOTIFICATION_HOUR);
}

export function hasSameNotificationTime(
  first: NotificationTiming,
  second: NotificationTiming,
): boolean {
  return getNotificationTime(first)?.getTime() === getNotificationTime(second)?.getTime();
}

export function isRepeatingReminder({ repeatMonths, repeatKm }: Reminder): boolean {
  return repeatMonths !== null || repeatKm !== null;
}

/** Returns null for a reminder that does not repeat. */
export function calculateNextDuePoint(
  reminder: Reminder,
  completionDate: CalendarDate,
  completionOdometerKm: number,
): DuePoint | null {
  if (!isRepeatingReminder(reminder)) return null;
  const { dueDate, repeatMonths, repeatKm } = reminder;
  return {
    dueDate:
      repeatMonths === null
        ? null
        : getFirstOccurrenceAfter(dueDate ?? completionDate, repeatMonths, completionDate),
    dueOdometerKm:
      repeatKm === null ? null : Math.min(completionOdometerKm + repeatKm, MAX_ODOMETER_KM),
  };
}

/** Adds `intervalMonths` to `startDate` at least once, and until the result is after `limitDate`. */
function getFirstOccurrenceAfter(
  startDate: CalendarDate,
  intervalMonths: number,
  limitDate: CalendarDate,
): CalendarDate {
  let monthCount = intervalMonths;
  while (addCalendarMonths(startDate, monthCount) <= limitDate) monthCount += intervalMonths;
  return addCalendarMonths(startDate, monthCount);
}
