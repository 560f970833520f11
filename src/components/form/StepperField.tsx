import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFieldSchemas } from '@/hooks/use-field-schemas';
import { useLayout } from '@/hooks/use-layout';
import { useMessages } from '@/i18n/LocaleProvider';
import { MIN_TOUCH_TARGET, SPACING } from '@/theme/dimensions';
import { FONT_FAMILY } from '@/theme/typography';

import type { FieldProps } from './field-props';
import { FieldError } from './FieldError';
import { useInputStyles } from './use-input-styles';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  maximum: number;
  subtitle?: string;
  leading?: ReactNode;
  unit?: string;
}

/** A list row that holds a whole number from 0 to `maximum`, and validates it while it is typed. */
export function StepperField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  maximum,
  subtitle,
  leading,
  unit,
}: Props<Input, Output>): ReactNode {
  const inputStyles = useInputStyles();
  const { common } = useMessages();
  const { fontScale } = useLayout();
  const { createNumberSchema } = useFieldSchemas();
  const {
    field: { ref, value: text, onChange },
  } = useController({ control, name });

  const result = createNumberSchema({ fractionDigits: 0, minimum: 0, maximum }).safeParse(text);
  const value = result.data ?? 0;
  const errorMessage = result.error?.issues[0]?.message;

  return (
    <View style={!result.success && styles.withError}>
      <ListRow
        title={label}
        subtitle={subtitle}
        leading={leading}
        value={
          <View style={styles.stepper}>
            <IconButton
              icon="remove"
              label={common.decrease(label)}
              isFilled
              disabled={value === 0}
              onPress={() => onChange(String(value - 1))}
            />
            <TextInput
              ref={ref}
              aria-label={label}
              value={text}
              onChangeText={onChange}
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              style={[
                inputStyles.text,
                styles.input,
                {
                  width: MIN_TOUCH_TARGET * Math.max(fontScale, 1),
                  textAlign: unit ? 'right' : 'center',
                },
              ]}
            />
            {unit && (
              <Text variant="label" color="textMuted" style={styles.unit}>
                {unit}
              </Text>
            )}
            <IconButton
              icon="add"
              label={common.increase(label)}
              isFilled
              disabled={value === maximum}
              onPress={() => onChange(String(value + 1))}
            />
          </View>
        }
      />
      {errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  withError: { paddingBottom: SPACING.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: MIN_TOUCH_TARGET, padding: 0, fontFamily: FONT_FAMILY.bold, fontSize: 17 },
  unit: { paddingLeft: 1, paddingRight: SPACING.lg },
});
