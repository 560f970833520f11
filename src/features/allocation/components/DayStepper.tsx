import { useState, type ReactNode } from 'react';

import { DatePickerDialog } from '@/components/ui/DatePickerDialog';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { addCalendarDays, type CalendarDate } from '@/utils/dates';

interface Props {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayStepper({ date, onChange }: Props): ReactNode {
  const { allocation, common } = useMessages();
  const { formatShortDate } = useDateLabels();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PeriodStepper
        title={date === today ? common.today : formatShortDate(date)}
        titleAction={{ label: common.date, onPress: () => setIsPickerOpen(true) }}
        previous={{
          label: allocation.previousDay,
          onPress: () => onChange(addCalendarDays(date, -1)),
        }}
        next={{
          label: allocation.nextDay,
          onPress: () => onChange(addCalendarDays(date, 1)),
          disabled: date >= today,
        }}
      />
      {isPickerOpen && (
        <DatePickerDialog
          date={date}
          maximumDate={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
