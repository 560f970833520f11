import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDateLabels } from '@/hooks/use-date-labels';
import { useMessages } from '@/i18n/LocaleProvider';
import { useClockDate } from '@/providers/TodayProvider';
import type { CalendarDate } from '@/utils/dates';

import { Field } from './Field';
import type { FieldProps } from './field-props';
import { PickerButton } from './PickerButton';
import { DatePickerDialog } from '../ui/DatePickerDialog';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  hint?: string;
  minimumDate?: CalendarDate;
  isOptional?: boolean;
}

/** A date that may be in the future. An empty string means no date. */
export function CalendarField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  minimumDate,
  isOptional,
}: Props<Input, Output>): ReactNode {
  const { common } = useMessages();
  const { formatShortDate } = useDateLabels();
  const clockDate = useClockDate();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isEmpty = field.value === '';

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={isEmpty ? common.noDate : formatShortDate(field.value)}
        icon="calendar-outline"
        isEmpty={isEmpty}
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
        clearAction={
          isOptional && !isEmpty
            ? { label: common.clearDate, onPress: () => field.onChange('') }
            : null
        }
      />
      {isPickerOpen && (
        <DatePickerDialog
          date={isEmpty ? clockDate : field.value}
          minimumDate={minimumDate}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
