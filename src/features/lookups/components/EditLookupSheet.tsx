import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useMessages } from '@/i18n/LocaleProvider';
import { MAX_NAME_LENGTH } from '@/utils/text';

import { useEditLookup } from '../hooks/use-edit-lookup';
import type { Lookup } from '../schema';

interface Props {
  lookup: Lookup;
  onClose: () => void;
}

export function EditLookupSheet({ lookup, onClose }: Props): ReactNode {
  const { common, lookups } = useMessages();
  const { createTextSchema } = useFieldSchemas();
  const form = useValidatedForm(z.object({ name: createTextSchema(MAX_NAME_LENGTH) }), {
    name: lookup.name,
  });
  const { saveLookup, requestDeletion } = useEditLookup(lookup);

  function handleSave(archived: boolean): void {
    form.submitForm(async ({ name }) => {
      if (await saveLookup({ name, archived })) onClose();
      else form.setError('name', { message: lookups.duplicateName });
    });
  }

  function handleDelete(): void {
    form.runAction(async () => {
      if (await requestDeletion()) onClose();
    });
  }

  return (
    <FormSheet
      title={lookups[lookup.kind].edit}
      form={form}
      onSave={() => handleSave(lookup.archived)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={common.name} autoCorrect={false} />
      <Field hint={lookup.isUsed ? lookups.usedHint : lookups.archiveHint}>
        <Columns>
          <Button
            variant="secondary"
            size="medium"
            label={lookup.archived ? lookups.restore : lookups.archive}
            onPress={() => handleSave(!lookup.archived)}
          />
          {!lookup.isUsed && (
            <Button
              variant="destructive"
              size="medium"
              label={common.delete}
              onPress={handleDelete}
            />
          )}
        </Columns>
      </Field>
    </FormSheet>
  );
}
