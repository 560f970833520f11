import { toUtcInstant, type CalendarDate } from '@/utils/dates';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
  narrowMonth: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatters {
  formatDate: (date: CalendarDate, style: Exclude<DateStyle, 'time'>) => string;
  formatHour: (hour: number) => string;
}

export function createDateFormatters(locale: string): DateFormatters {
  // Constructing an Intl.DateTimeFormat is slow on Android, so each is built once, on first use.
  const formats = new Map<DateStyle, Intl.DateTimeFormat>();

  function getFormat(style: DateStyle): Intl.DateTimeFormat {
    // UTC on both sides: after a time zone change, Date and Intl can disagree until a restart.
    const format =
      formats.get(style) ??
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      });
    formats.set(style, format);
    return format;
  }

  return {
    formatDate: (date, style) => getFormat(style).format(toUtcInstant(date)),
    formatHour: (hour) => getFormat('time').format(Date.UTC(2000, 0, 1, hour)),
  };
}
