import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { SuggestionChips } from '@/components/ui/SuggestionChips';
import { useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';
import { MAX_NAME_LENGTH } from '@/utils/text';

import { useAddLookup } from '../hooks/use-add-lookup';
import type { Lookup, LookupKind } from '../schema';
import { listPlatformSuggestions } from '../utils/platform-suggestions';

interface Props {
  kind: LookupKind;
  activeLookups: readonly Lookup[];
  onAdded?: (lookupId: string) => void;
  onClose: () => void;
}

export function AddLookupSheet({ kind, activeLookups, onAdded, onClose }: Props): ReactNode {
  const { common, lookups } = useMessages();
  const { regionCode } = useServices().getDeviceLocale();
  const { createTextSchema } = useFieldSchemas();
  const form = useValidatedForm(z.object({ name: createTextSchema(MAX_NAME_LENGTH) }), {
    name: '',
  });
  const addLookup = useAddLookup(kind);

  const activeNames = activeLookups.map((lookup) => lookup.name);

  async function addAndClose(name: string): Promise<void> {
    const lookupId = await addLookup(name);
    onAdded?.(lookupId);
    onClose();
  }

  function handleSave(): void {
    form.submitForm(({ name }) => addAndClose(name));
  }

  return (
    <FormSheet
      title={lookups[kind].add}
      form={form}
      focusedField="name"
      saveLabel={common.add}
      onSave={handleSave}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={common.name}
        autoCorrect={false}
        onSubmitEditing={handleSave}
      />
      {kind === 'platform' && (
        <SuggestionChips
          suggestions={listPlatformSuggestions(regionCode, activeNames)}
          onSelect={(name) => form.runAction(() => addAndClose(name))}
        />
      )}
    </FormSheet>
  );
}
