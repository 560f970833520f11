import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { allowBlank, useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { MAX_NAME_LENGTH } from '@/utils/text';

import { useDeleteVehicle } from '../hooks/use-delete-vehicle';
import { useOdometerValidation } from '../hooks/use-odometer-validation';
import { useSaveVehicle } from '../hooks/use-save-vehicle';
import { VEHICLE_TYPES, type Vehicle } from '../schema';
import { DistanceField } from './DistanceField';
import { DistanceUnitButton } from './DistanceUnitButton';
import { VehicleTypeField } from './VehicleTypeField';

interface Props {
  title: string;
  vehicle: Vehicle | null;
}

export function VehicleForm({ title, vehicle }: Props): ReactNode {
  const { common, vehicles } = useMessages();
  const { formatDistanceInput } = useFormatters();
  const { createTextSchema } = useFieldSchemas();
  const { createDistanceSchema, confirmReading } = useOdometerValidation();
  const schema = z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    type: z.enum(VEHICLE_TYPES),
    odometerKm: allowBlank(createDistanceSchema()).transform((odometerKm) => odometerKm ?? 0),
  });
  const form = useValidatedForm(schema, {
    name: vehicle?.name ?? '',
    type: vehicle?.type ?? 'motorcycle',
    odometerKm: formatDistanceInput(vehicle?.odometerKm ?? null),
  });
  const { closeForm } = useDiscardGuard(form.control);
  const saveVehicle = useSaveVehicle(vehicle);
  const deleteVehicle = useDeleteVehicle();

  function handleSave(): void {
    form.submitForm(async (values) => {
      if (vehicle && !(await confirmReading(vehicle.odometerKm, values.odometerKm))) return;
      const vehicleId = await saveVehicle(values);
      if (vehicle) closeForm();
      else closeForm(StackActions.replace('VehicleDetail', { vehicleId }));
    });
  }

  function handleDelete(existingVehicle: Vehicle): void {
    form.runAction(async () => {
      if (await deleteVehicle(existingVehicle)) closeForm(StackActions.popToTop());
    });
  }

  return (
    <FormScreen
      title={title}
      isSaveDisabled={form.isRunning}
      onSave={handleSave}
      onDelete={vehicle && (() => handleDelete(vehicle))}
    >
      <TextField
        control={form.control}
        name="name"
        label={common.name}
        placeholder={vehicles.namePlaceholder}
        autoFocus={!vehicle}
        autoCorrect={false}
      />
      <VehicleTypeField control={form.control} name="type" label={vehicles.type} />
      <DistanceField
        control={form.control}
        name="odometerKm"
        label={vehicles.odometer}
        hint={vehicles.odometerHint}
      />
      {!vehicle && <DistanceUnitButton />}
    </FormScreen>
  );
}
