import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { FormSheet } from '@/components/form/FormSheet';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { DistanceField } from './DistanceField';
import { useOdometerValidation } from '../hooks/use-odometer-validation';

interface Props {
  title: string;
  hint: string;
  saveLabel?: string;
  currentKm: number;
  onSave: (odometerKm: number) => Promise<unknown>;
  onClose: () => void;
}

export function OdometerSheet({
  hint,
  currentKm,
  onSave,
  onClose,
  ...sheetProps
}: Props): ReactNode {
  const { vehicles } = useMessages();
  const { formatDistanceInput } = useFormatters();
  const { createDistanceSchema, confirmReading } = useOdometerValidation();
  const form = useValidatedForm(z.object({ odometerKm: createDistanceSchema() }), {
    odometerKm: formatDistanceInput(currentKm),
  });

  function handleSave(): void {
    form.submitForm(async ({ odometerKm }) => {
      if (!(await confirmReading(currentKm, odometerKm))) return;
      await onSave(odometerKm);
      onClose();
    });
  }

  return (
    <FormSheet
      form={form}
      focusedField="odometerKm"
      onSave={handleSave}
      onClose={onClose}
      {...sheetProps}
    >
      <DistanceField
        control={form.control}
        name="odometerKm"
        label={vehicles.odometer}
        hint={hint}
        onSubmitEditing={handleSave}
      />
    </FormSheet>
  );
}
