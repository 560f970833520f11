import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate, toLocalInstant } from '@/utils/dates';

import type { DatePickerProps } from '../date-picker';
import { getInstantBounds } from './date-picker-bounds';

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalInstant(props.date),
      ...getInstantBounds(props),
      positiveButton: { label: props.labels.confirm },
      negativeButton: { label: props.labels.cancel },
      onValueChange: (_event, instant) => props.onConfirm(toCalendarDate(instant)),
      onDismiss: props.onCancel,
    });
  });

  useEffect(() => openDialog(), []);

  return null;
}
