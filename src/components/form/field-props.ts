import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field component to one value of a form. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
}
