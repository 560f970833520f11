import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/field-props';
import { TileGroup } from '@/components/form/TileGroup';
import { Icon } from '@/components/ui/Icon';
import { useMessages } from '@/i18n/LocaleProvider';

import { VEHICLE_TYPES } from '../schema';
import { VEHICLE_ICONS } from './vehicle-icons';

export function VehicleTypeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output>): ReactNode {
  const { vehicles } = useMessages();
  const { field } = useController({ control, name });
  const options = VEHICLE_TYPES.map((type) => ({
    value: type,
    label: vehicles.types[type],
    icon: <Icon name={VEHICLE_ICONS[type]} color="accent" size={24} />,
  }));

  return (
    <Field label={label}>
      <TileGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
