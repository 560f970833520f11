import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/form/field-props';
import { PickerButton } from '@/components/form/PickerButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useMessages } from '@/i18n/LocaleProvider';

import type { Vehicle } from '../schema';

interface Props<Input extends FieldValues, Output> extends Omit<
  FieldProps<Input, Output>,
  'label'
> {
  vehicles: readonly Vehicle[];
  onSelect?: () => void;
}

/** Picks a vehicle id. An empty string means no vehicle. */
export function VehicleField<Input extends FieldValues, Output>({
  control,
  name,
  vehicles,
  onSelect,
}: Props<Input, Output>): ReactNode {
  const { label, none } = useMessages().vehicles;
  const { field } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectedVehicle = vehicles.find((vehicle) => vehicle.id === field.value);
  const options = vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicle.name }));

  function handleChange(vehicleId: string): void {
    field.onChange(vehicleId);
    onSelect?.();
  }

  return (
    <>
      <PickerButton
        label={label}
        text={selectedVehicle?.name ?? none}
        icon="chevron-down"
        isEmpty={!selectedVehicle}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label={label}
          options={[...options, { value: '', label: none }]}
          value={field.value}
          onChange={handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
