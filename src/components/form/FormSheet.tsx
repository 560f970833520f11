import type { ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';

import { useConfirmDiscard } from '@/hooks/use-confirm-discard';
import type { ValidatedForm } from '@/hooks/use-validated-form';
import { useMessages } from '@/i18n/LocaleProvider';

import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';

// Android ignores a request for the keyboard, such as autoFocus, until the modal's window has focus.
const FOCUS_DELAY_MS = 100;

interface Props<Input extends FieldValues, Output> extends Omit<SheetProps, 'footer' | 'onShow'> {
  form: ValidatedForm<Input, Output>;
  focusedField?: NoInfer<FieldPath<Input>>;
  saveLabel?: string;
  onSave: () => void;
}

/** A short form in a bottom sheet. Closing it with unsaved input asks first. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  focusedField,
  saveLabel,
  onSave,
  onClose,
  ...sheetProps
}: Props<Input, Output>): ReactNode {
  const { common } = useMessages();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });

  function handleShow(): void {
    if (focusedField) setTimeout(() => form.setFocus(focusedField), FOCUS_DELAY_MS);
  }

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      onShow={handleShow}
      onClose={handleClose}
      footer={
        <Button label={saveLabel ?? common.save} disabled={form.isRunning} onPress={onSave} />
      }
      {...sheetProps}
    />
  );
}
