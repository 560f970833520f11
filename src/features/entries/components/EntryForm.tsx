import type { ReactNode } from 'react';

import { AmountField } from '@/components/form/AmountField';
import { FormScreen } from '@/components/form/FormScreen';
import { RecentDateField } from '@/components/form/RecentDateField';
import { TextField } from '@/components/form/TextField';
import { LookupField } from '@/features/lookups/components/LookupField';
import type { Lookup } from '@/features/lookups/schema';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useMessages } from '@/i18n/LocaleProvider';

import { useDeleteEntry } from '../hooks/use-delete-entry';
import { useEntryForm } from '../hooks/use-entry-form';
import type { EntryFormData } from '../hooks/use-entry-form-data';
import { useSaveEntry } from '../hooks/use-save-entry';
import { LOOKUP_KINDS, type Entry, type EntryKind } from '../schema';
import { findDefaultLookup } from '../utils/default-lookup';

interface Props extends EntryFormData {
  title: string;
  kind: EntryKind;
  lookups: readonly Lookup[];
}

export function EntryForm({ title, kind, entry, lookups, lastUsedLookupId }: Props): ReactNode {
  const { common, entries } = useMessages();
  const defaultLookup = findDefaultLookup(lookups, lastUsedLookupId);
  const form = useEntryForm(kind, entry ?? { lookupId: defaultLookup?.id });
  const { closeForm } = useDiscardGuard(form.control);
  const saveEntry = useSaveEntry(kind, entry);
  const deleteEntry = useDeleteEntry();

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
      />
      <RecentDateField control={form.control} name="date" label={common.date} />
      <TextField control={form.control} name="note" label={common.note} isCompact />
    </FormScreen>
  );
}
