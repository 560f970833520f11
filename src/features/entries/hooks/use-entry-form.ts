import { z } from 'zod/v3';

import { allowBlank, useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm, type TextForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { MAX_NOTE_LENGTH } from '@/utils/text';

import { LOOKUP_KINDS, type Entry, type EntryKind } from '../schema';

export type EntryFormValues = Pick<
  Entry,
  'amountCents' | 'lookupId' | 'date' | 'note' | 'vehicleId'
>;

export function useEntryForm(
  kind: EntryKind,
  initialValues: Partial<EntryFormValues>,
): TextForm<EntryFormValues> {
  const { lookups } = useMessages();
  const { formatAmountInput } = useFormatters();
  const fields = useFieldSchemas();
  const today = useToday();

  const schema = z.object({
    amountCents: fields.createAmountSchema(),
    lookupId: z.string().min(1, lookups[LOOKUP_KINDS[kind]].required),
    date: fields.createPastDateSchema(),
    note: allowBlank(fields.createTextSchema(MAX_NOTE_LENGTH)),
    vehicleId: allowBlank(z.string()),
  });

  return useValidatedForm(schema, {
    amountCents: formatAmountInput(initialValues.amountCents ?? null),
    lookupId: initialValues.lookupId ?? '',
    date: initialValues.date ?? today,
    note: initialValues.note ?? '',
    vehicleId: initialValues.vehicleId ?? '',
  });
}
