import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import type { FieldProps } from './field-props';
import { Input, type InputProps } from './Input';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output>, InputProps {
  hint?: string;
  /** Shows the label as the placeholder, which saves a line above the keyboard. */
  isCompact?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isCompact,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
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
  );
}
