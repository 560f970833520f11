import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';

import type { FieldProps } from './field-props';
import { ListRow } from '../ui/ListRow';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  subtitle: string;
}

/** The whole row is the control, and the native switch only shows its state. */
export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  subtitle,
}: Props<Input, Output>): ReactNode {
  const colors = useColors();
  const { field } = useController({ control, name });
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={field.value}
      title={label}
      subtitle={subtitle}
      onPress={() => field.onChange(!field.value)}
      value={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={field.value}
            trackColor={{ false: colors.neutral, true: colors.primary }}
            thumbColor={colors.onPrimary}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
