import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { addCalendarDays, getYear, type CalendarDate } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

/** Each label includes the year when `date` is not in the current one. */
interface DateLabels {
  /** "Jan 23" */
  formatShortDate: (date: CalendarDate) => string;
  /** "Sat, Jan 23" */
  formatWeekdayDate: (date: CalendarDate) => string;
  /** "Today", "Yesterday" or "Sat, Jan 23" */
  formatRelativeDate: (date: CalendarDate) => string;
}

export function useDateLabels(): DateLabels {
  const { common } = useMessages();
  const { formatDate } = useFormatters();
  const today = useToday();

  function formatShortDate(date: CalendarDate): string {
    return formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'dayMonthYear');
  }

  function formatWeekdayDate(date: CalendarDate): string {
    return formatDate(date, getYear(date) === getYear(today) ? 'weekdayDayMonth' : 'dayMonthYear');
  }

  function formatRelativeDate(date: CalendarDate): string {
    if (date === today) return common.today;
    if (date === addCalendarDays(today, -1)) return common.yesterday;
    return capitalizeText(formatWeekdayDate(date));
  }

  return { formatShortDate, formatWeekdayDate, formatRelativeDate };
}
