import { useState, type ReactNode } from 'react';

import { AmountField } from '@/components/form/AmountField';
import { FormScreen } from '@/components/form/FormScreen';
import { RecentDateField } from '@/components/form/RecentDateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Columns } from '@/components/ui/Columns';
import { LookupField } from '@/features/lookups/components/LookupField';
import type { Lookup } from '@/features/lookups/schema';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useMessages } from '@/i18n/LocaleProvider';
import type { CalendarDate } from '@/utils/dates';

import { useDeleteEntry } from '../hooks/use-delete-entry';
import { useEntryForm } from '../hooks/use-entry-form';
import type { EntryFormData } from '../hooks/use-entry-form-data';
import { useSaveEntry } from '../hooks/use-save-entry';
import { LOOKUP_KINDS, type Entry, type EntryKind } from '../schema';
import { findDefaultLookup, findDefaultVehicle } from '../utils/entry-defaults';

interface Props extends EntryFormData {
  title: string;
  kind: EntryKind;
  initialDate?: CalendarDate;
  lookups: readonly Lookup[];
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
  const { closeForm } = useDiscardGuard(form.control);
  const saveEntry = useSaveEntry(kind, entry);
  const deleteEntry = useDeleteEntry();
  const [isVehicleChosen, setIsVehicleChosen] = useState(entry !== null);

  function handleLookupSelect(lookupId: string): void {
    if (isVehicleChosen) return;
    const lookup = lookups.find(({ id }) => id === lookupId);
    form.setValue('vehicleId', findDefaultVehicle(lookup, vehicles)?.id ?? '');
  }

  function handleSave(): void {
    form.submitForm(async (values) => {
      await saveEntry(values);
      closeForm();
    });
  }

  function handleSaveAndAddAnother(): void {
    form.submitForm(async (values) => {
      await saveEntry(values);
      form.reset({ ...form.getValues(), amountCents: '', note: '' }, { keepFieldsRef: true });
      form.setFocus('amountCents');
    });
  }

  function handleDelete(existingEntry: Entry): void {
    form.runAction(async () => {
      if (await deleteEntry(existingEntry)) closeForm();
    });
  }

  return (
    <FormScreen
      title={title}
      isSaveDisabled={form.isRunning}
      onSave={handleSave}
      onDelete={entry && (() => handleDelete(entry))}
      secondaryAction={
        entry ? null : { label: entries.saveAndAddAnother, onPress: handleSaveAndAddAnother }
      }
    >
      <AmountField control={form.control} name="amountCents" label={common.amount} autoFocus />
      <LookupField
        control={form.control}
        name="lookupId"
        kind={LOOKUP_KINDS[kind]}
        lookups={lookups}
        onSelect={handleLookupSelect}
      />
      <RecentDateField control={form.control} name="date" label={common.date} />
      <Columns>
        <TextField control={form.control} name="note" label={common.note} isCompact />
        {vehicles.length > 0 && (
          <SelectField
            control={form.control}
            name="vehicleId"
            label={entries.vehicle}
            emptyLabel={entries.noVehicle}
            options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
            onSelect={() => setIsVehicleChosen(true)}
          />
        )}
      </Columns>
    </FormScreen>
  );
}
