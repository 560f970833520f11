import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Button, Modal, StyleSheet, View } from 'react-native';

import { toCalendarDate, toLocalInstant } from '@/utils/dates';

import type { DatePickerProps } from '../date-picker';
import { getInstantBounds } from './date-picker-bounds';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { date, locale, colorScheme, colors, labels, onConfirm, onCancel } = props;
  const [selectedDate, setSelectedDate] = useState(date);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View aria-label={labels.title} style={[styles.dialog, { backgroundColor: colors.card }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={toLocalInstant(selectedDate)}
            {...getInstantBounds(props)}
            locale={locale}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            onValueChange={(_event, instant) => setSelectedDate(toCalendarDate(instant))}
          />
          <View style={styles.actions}>
            <Button title={labels.cancel} color={colors.accent} onPress={onCancel} />
            <Button
              title={labels.confirm}
              color={colors.accent}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: 20, paddingTop: 8 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: 12 },
});
