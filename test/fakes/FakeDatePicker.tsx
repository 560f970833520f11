import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/date-picker';

/** Confirms any typed date, also one out of bounds, so that tests reach the forms' validation. */
export function FakeDatePicker({ date, labels, onConfirm }: DatePickerProps) {
  return <TextInput aria-label={labels.title} value={date} onChangeText={onConfirm} />;
}
