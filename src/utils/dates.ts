import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';

/** A date without a time zone, as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** A month, as `YYYY-MM`. */
export type CalendarMonth = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  const year = String(instant.getFullYear()).padStart(4, '0');
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns the date of `instant`, or the previous date until `dayEndHour`. */
export function toWorkingDate(instant: Date, dayEndHour: number): CalendarDate {
  const date = toCalendarDate(instant);
  return instant.getHours() < dayEndHour ? addCalendarDays(date, -1) : date;
}

/** `hour` defaults to noon, which no daylight saving transition skips. */
export function toLocalInstant(date: CalendarDate, hour = 12): Date {
  return new Date(`${date}T${String(hour).padStart(2, '0')}:00:00`);
}

export function toUtcInstant(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return getISODay(toLocalInstant(date)) - 1;
}

export function getEarlierDate(firstDate: CalendarDate, secondDate: CalendarDate): CalendarDate {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

/** Clamps to the last day of a shorter month: January 31 plus one month is February 28. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalInstant(date), monthCount));
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return toCalendarMonth(addCalendarMonths(`${month}-01`, monthCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalInstant(endDate), toLocalInstant(startDate));
}

/** Ignores the day of the month. */
export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarMonths(toLocalInstant(endDate), toLocalInstant(startDate));
}

export function getMonthRange(month: CalendarMonth): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: toCalendarDate(endOfMonth(toLocalInstant(startDate))) };
}

export function listDatesInRange({ startDate, endDate }: DateRange): CalendarDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(startDate, index));
}
