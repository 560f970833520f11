import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { useFormatters } from '@/i18n/LocaleProvider';

/** A whole number in the driver's distance unit. */
export function DistanceField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const { distanceUnit } = useFormatters();
  return <TextField unit={distanceUnit} inputMode="numeric" selectTextOnFocus {...props} />;
}
