import type { FieldValues } from 'react-hook-form';

import { useDiscardGuard } from './use-discard-guard';
import type { ValidatedForm } from './use-validated-form';

interface RecordOperations<Values, StoredRecord> {
  /** Null for a new record. */
  record: StoredRecord | null;
  /** Resolving to false keeps the form open, with nothing saved. */
  confirmSave?: (values: Values) => Promise<boolean>;
  saveRecord: (values: Values) => Promise<void>;
  /** Resolves to whether the driver confirmed the deletion. */
  deleteRecord: (record: StoredRecord) => Promise<boolean>;
}

interface RecordFormActions {
  isSaveDisabled: boolean;
  onSave: () => void;
  onDelete: (() => void) | null;
}

/** Returns the `FormScreen` props that save or delete a record, and then close its form. */
export function useRecordFormActions<Input extends FieldValues, Values, StoredRecord>(
  form: ValidatedForm<Input, Values>,
  { record, confirmSave, saveRecord, deleteRecord }: RecordOperations<Values, StoredRecord>,
): RecordFormActions {
  const { closeForm } = useDiscardGuard(form.control);

  async function saveAndClose(values: Values): Promise<void> {
    if (confirmSave && !(await confirmSave(values))) return;
    await saveRecord(values);
    closeForm();
  }

  async function deleteAndClose(storedRecord: StoredRecord): Promise<void> {
    if (await deleteRecord(storedRecord)) closeForm();
  }

  return {
    isSaveDisabled: form.isRunning,
    onSave: () => form.submitForm(saveAndClose),
    onDelete: record === null ? null : () => form.runAction(() => deleteAndClose(record)),
  };
}
