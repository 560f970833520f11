import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { RecentDateField } from '@/components/form/RecentDateField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Columns } from '@/components/ui/Columns';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { DistanceField } from '@/features/vehicles/components/DistanceField';
import { useOdometerValidation } from '@/features/vehicles/hooks/use-odometer-validation';
import { useRecordFormActions } from '@/hooks/use-record-form-actions';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { useDeleteService } from '../hooks/use-delete-service';
import { useSaveService } from '../hooks/use-save-service';
import { useServiceForm, type ServiceFormValues } from '../hooks/use-service-form';
import type { ServiceFormData } from '../hooks/use-service-form-data';

interface Props {
  title: string;
  formData: ServiceFormData;
  initialValues: Partial<ServiceFormValues>;
}

export function ServiceForm({ title, formData, initialValues }: Props): ReactNode {
  const { vehicle, record, linkedExpense } = formData;
  const { common, maintenance, vehicles } = useMessages();
  const { notation, formatAmountInput } = useFormatters();
  const { confirmReading } = useOdometerValidation();
  const form = useServiceForm(initialValues);
  const { control } = form;

  const actions = useRecordFormActions(form, {
    record,
    confirmSave: ({ odometerKm }) => confirmReading(vehicle.odometerKm, odometerKm),
    saveRecord: useSaveService(formData),
    deleteRecord: useDeleteService(),
  });

  return (
    <FormScreen title={title} {...actions}>
      <TextField
        control={control}
        name="serviceType"
        label={maintenance.type}
        suggestions={maintenance.commonTypes[vehicle.type]}
      />
      <Columns>
        <DistanceField control={control} name="odometerKm" label={vehicles.odometer} />
        <TextField
          control={control}
          name="costCents"
          label={maintenance.cost}
          placeholder={formatAmountInput(0)}
          unit={notation.currencySymbol}
          inputMode="decimal"
        />
      </Columns>
      <RecentDateField control={control} name="date" label={common.date} />
      <TextField control={control} name="workshop" label={maintenance.workshop} />
      <TextField control={control} name="note" label={common.note} />
      <ListCard>
        {linkedExpense ? (
          <ListRow
            leading={<IconTile icon="link" color="accent" />}
            {...maintenance.linkedExpense}
          />
        ) : (
          <SwitchField control={control} name="addToExpenses" {...maintenance.addToExpenses} />
        )}
      </ListCard>
    </FormScreen>
  );
}
