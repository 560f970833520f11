import type { ColorScheme } from '@/config/settings';
import type { CalendarDate } from '@/utils/dates';

/** The picker opens when it mounts, and calls one of `onConfirm` and `onCancel`. */
export interface DatePickerProps {
  date: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  locale: string;
  colorScheme: ColorScheme;
  colors: { card: string; text: string; accent: string; scrim: string };
  labels: { title: string; confirm: string; cancel: string };
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}
