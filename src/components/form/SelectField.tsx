import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './field-props';
import { PickerButton } from './PickerButton';
import { OptionSheet } from '../ui/OptionSheet';
import type { Option } from '../ui/SegmentedControl';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: readonly Option<string>[];
  /** The label of the option whose value is an empty string. */
  emptyLabel: string;
  onSelect?: () => void;
}

export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  emptyLabel,
  onSelect,
}: Props<Input, Output>): ReactNode {
  const { field } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  function handleChange(value: string): void {
    field.onChange(value);
    onSelect?.();
  }

  return (
    <>
      <PickerButton
        label={label}
        text={selectedOption?.label ?? emptyLabel}
        icon="chevron-down"
        isEmpty={!selectedOption}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label={label}
          options={[...options, { value: '', label: emptyLabel }]}
          value={field.value}
          onChange={handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
