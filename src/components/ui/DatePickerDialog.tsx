import type { ReactNode } from 'react';

import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/SettingsProvider';
import type { DatePickerProps } from '@/services/date-picker';
import { useActiveColorScheme, useColors } from '@/theme/ThemeProvider';
import type { CalendarDate } from '@/utils/dates';

interface Props extends Pick<DatePickerProps, 'date' | 'minimumDate' | 'maximumDate'> {
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** The device's date picker, in the app's theme and language. */
export function DatePickerDialog({ onChange, onClose, ...props }: Props): ReactNode {
  const { DatePicker } = useServices();
  const { common } = useMessages();
  const { locale } = useSettings();
  const colorScheme = useActiveColorScheme();
  const colors = useColors();

  function handleConfirm(date: CalendarDate): void {
    onClose();
    onChange(date);
  }

  return (
    <DatePicker
      {...props}
      locale={locale}
      colorScheme={colorScheme}
      colors={colors}
      labels={{ title: common.chooseDate, confirm: common.ok, cancel: common.cancel }}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
