import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDateLabels } from '@/hooks/use-date-labels';
import { useMessages } from '@/i18n/LocaleProvider';
import { useClockDate, useToday } from '@/providers/TodayProvider';
import { addCalendarDays } from '@/utils/dates';

import { Field } from './Field';
import type { FieldProps } from './field-props';
import { DatePickerDialog } from '../ui/DatePickerDialog';
import { SegmentedControl } from '../ui/SegmentedControl';

const OTHER_DATE = 'other';

/** Today or yesterday in one tap; any earlier date through the picker. */
export function RecentDateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output>): ReactNode {
  const { common } = useMessages();
  const { formatShortDate } = useDateLabels();
  const today = useToday();
  const clockDate = useClockDate();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const yesterday = addCalendarDays(today, -1);
  const isOtherDate = field.value !== today && field.value !== yesterday;

  return (
    <Field errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={[
          { value: today, label: common.today },
          { value: yesterday, label: common.yesterday },
          {
            value: OTHER_DATE,
            label: isOtherDate ? formatShortDate(field.value) : common.otherDate,
          },
        ]}
        value={isOtherDate ? OTHER_DATE : field.value}
        onChange={(value) => (value === OTHER_DATE ? setIsPickerOpen(true) : field.onChange(value))}
      />
      {isPickerOpen && (
        <DatePickerDialog
          date={field.value}
          maximumDate={clockDate}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
