import { useState, type ReactNode } from 'react';

import { AmountField } from '@/components/form/AmountField';
import { FormScreen } from '@/components/form/FormScreen';
import { RecentDateField } from '@/components/form/RecentDateField';
import { TextField } from '@/components/form/TextField';
import { Columns } from '@/components/ui/Columns';
import { LookupField } from '@/features/lookups/components/LookupField';
import { VehicleField } from '@/features/vehicles/components/VehicleField';
import { useOpeningEffect } from '@/hooks/use-opening-effect';
import { useRecordFormActions } from '@/hooks/use-record-form-actions';
import { useMessages } from '@/i18n/LocaleProvider';
import type { CalendarDate } from '@/utils/dates';

import { useDeleteEntry } from '../hooks/use-delete-entry';
import { useEntryForm } from '../hooks/use-entry-form';
import type { EntryFormOptions } from '../hooks/use-entry-form-options';
import { useSaveEntry } from '../hooks/use-save-entry';
import { LOOKUP_KINDS, type Entry, type EntryKind } from '../schema';
import { findDefaultLookup, findDefaultVehicle } from '../utils/entry-defaults';

interface Props extends EntryFormOptions {
  title: string;
  kind: EntryKind;
  initialDate?: CalendarDate;
  /** Null for a new entry. */
  entry: Entry | null;
}

export function EntryForm({
  title,
  kind,
  initialDate,
  entry,
  lookups,
  vehicles,
  lastUsedLookupId,
}: Props): ReactNode {
  const { common, entries } = useMessages();
  const defaultLookup = findDefaultLookup(lookups, lastUsedLookupId);
  const form = useEntryForm(
    kind,
    entry ?? {
      date: initialDate,
      lookupId: defaultLookup?.id,
      vehicleId: findDefaultVehicle(defaultLookup, vehicles)?.id,
    },
  );
  const { control, setFocus, setValue } = form;
  const saveEntry = useSaveEntry(kind, entry);
  const actions = useRecordFormActions(form, {
    record: entry,
    saveRecord: saveEntry,
    deleteRecord: useDeleteEntry(),
  });
  const [isVehicleChosen, setIsVehicleChosen] = useState(entry !== null);

  // A preloaded form mounts hidden, so it takes the focus here. autoFocus covers a native view that
  // is attached to the window after this call.
  useOpeningEffect(() => setFocus('amountCents'));

  function handleLookupSelect(lookupId: string): void {
    if (isVehicleChosen) return;
    const lookup = lookups.find(({ id }) => id === lookupId);
    setValue('vehicleId', findDefaultVehicle(lookup, vehicles)?.id ?? '');
  }

  function handleSaveAndAddAnother(): void {
    form.submitForm(async (values) => {
      // Clearing before the write keeps the digits that the driver types during it.
      const typedValues = form.getValues();
      form.reset({ ...typedValues, amountCents: '', note: '' }, { keepFieldsRef: true });
      setFocus('amountCents');
      await saveEntry(values).catch((error: unknown) => {
        setValue('amountCents', typedValues.amountCents, { shouldDirty: true });
        setValue('note', typedValues.note);
        throw error;
      });
    });
  }

  return (
    <FormScreen
      title={title}
      {...actions}
      secondaryAction={
        entry ? null : { label: entries.saveAndAddAnother, onPress: handleSaveAndAddAnother }
      }
    >
      <AmountField control={control} name="amountCents" label={common.amount} autoFocus />
      <LookupField
        control={control}
        name="lookupId"
        kind={LOOKUP_KINDS[kind]}
        lookups={lookups}
        onSelect={handleLookupSelect}
      />
      <RecentDateField control={control} name="date" label={common.date} />
      <Columns>
        <TextField control={control} name="note" label={common.note} isCompact />
        {vehicles.length > 0 && (
          <VehicleField
            control={control}
            name="vehicleId"
            vehicles={vehicles}
            onSelect={() => setIsVehicleChosen(true)}
          />
        )}
      </Columns>
    </FormScreen>
  );
}
