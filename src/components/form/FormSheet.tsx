import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { useMessages } from '@/i18n/LocaleProvider';

import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface Props<Input extends FieldValues, Output> extends Omit<SheetProps, 'footer'> {
  control: Control<Input, unknown, Output>;
  saveLabel?: string;
  isSaveDisabled: boolean;
  onSave: () => void;
}

/** A short form in a bottom sheet. Closing it with unsaved input asks first. */
export function FormSheet<Input extends FieldValues, Output>({
  control,
  saveLabel,
  isSaveDisabled,
  onSave,
  onClose,
  ...sheetProps
}: Props<Input, Output>): ReactNode {
  const { common } = useMessages();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control });

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      onClose={handleClose}
      footer={
        <Button label={saveLabel ?? common.save} disabled={isSaveDisabled} onPress={onSave} />
      }
      {...sheetProps}
    />
  );
}
