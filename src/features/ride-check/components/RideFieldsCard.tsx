import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/form/Field';
import { Input, type InputProps } from '@/components/form/Input';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { FONT_FAMILY } from '@/theme/typography';

import type { LiveField, RideFields } from '../hooks/use-ride-fields';

export function RideFieldsCard({ pay, distance, duration }: RideFields): ReactNode {
  const { rideCheck, workLogs } = useMessages();
  const { distanceUnit, notation } = useFormatters();

  return (
    <Card>
      <Columns minColumnWidth={90}>
        <RideInput
          field={pay}
          label={rideCheck.pay}
          unit={notation.currencySymbol}
          inputMode="decimal"
          autoFocus
        />
        <RideInput
          field={distance}
          label={workLogs.distance}
          unit={distanceUnit}
          inputMode="decimal"
        />
        <RideInput
          field={duration}
          label={rideCheck.duration}
          unit={workLogs.minuteUnit}
          inputMode="numeric"
        />
      </Columns>
      <Text variant="caption" color="textMuted">
        {rideCheck.hint}
      </Text>
    </Card>
  );
}

function RideInput({ field, ...inputProps }: InputProps & { field: LiveField }): ReactNode {
  return (
    <Field label={inputProps.label} errorMessage={field.errorMessage}>
      <Input
        value={field.text}
        onChangeText={field.setText}
        isInvalid={field.errorMessage !== undefined}
        selectTextOnFocus
        style={styles.input}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILY.bold, fontSize: 17 },
});
