import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { AmountField } from './AmountField';
import { Field } from './Field';
import { FormSheet } from './FormSheet';
import { TextButton } from '../ui/TextButton';

interface Props {
  title: string;
  hint: string;
  clearLabel: string;
  minimumCents: 0 | 1;
  amountCents: number | null;
  onSave: (amountCents: number | null) => Promise<void>;
  onClose: () => void;
}

/** Sets or clears one optional amount. */
export function AmountSheet({
  title,
  hint,
  clearLabel,
  minimumCents,
  amountCents,
  onSave,
  onClose,
}: Props): ReactNode {
  const { common } = useMessages();
  const { formatAmountInput } = useFormatters();
  const { createAmountSchema } = useFieldSchemas();
  const form = useValidatedForm(z.object({ cents: createAmountSchema(minimumCents) }), {
    cents: formatAmountInput(amountCents),
  });

  async function saveAndClose(cents: number | null): Promise<void> {
    await onSave(cents);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      form={form}
      focusedField="cents"
      onSave={() => form.submitForm(({ cents }) => saveAndClose(cents))}
      onClose={onClose}
    >
      <Field hint={hint}>
        <AmountField control={form.control} name="cents" label={common.amount} />
      </Field>
      {amountCents !== null && (
        <TextButton label={clearLabel} onPress={() => form.runAction(() => saveAndClose(null))} />
      )}
    </FormSheet>
  );
}
