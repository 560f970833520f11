import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import type { FieldProps } from './field-props';
import { Input, type InputProps } from './Input';
import { SuggestionChips } from '../ui/SuggestionChips';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputProps {
  hint?: string;
  /** Values that one tap fills in. */
  suggestions?: readonly string[];
  /** Another field whose validity depends on this one. */
  dependentField?: FieldPath<Values>;
  /** Shows the label as the placeholder, which saves a line above the keyboard. */
  isCompact?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suggestions,
  dependentField,
  isCompact,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentField } });
  return (
    <>
      <Field
        label={isCompact ? undefined : label}
        hint={hint}
        errorMessage={fieldState.error?.message}
      >
        <Input
          ref={ref}
          label={label}
          placeholder={isCompact ? label : undefined}
          value={value}
          onChangeText={onChange}
          isInvalid={fieldState.invalid}
          {...inputProps}
        />
      </Field>
      {suggestions && <SuggestionChips suggestions={suggestions} onSelect={onChange} />}
    </>
  );
}
