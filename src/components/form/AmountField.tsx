import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFormatters } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';
import { useColors } from '@/theme/ThemeProvider';
import { TYPOGRAPHY } from '@/theme/typography';
import { removeCurrency } from '@/utils/money';

import type { FieldProps } from './field-props';
import { FieldError } from './FieldError';
import { useInputStyles } from './use-input-styles';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  autoFocus?: boolean;
}

/** The large amount input at the top of a form. */
export function AmountField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  autoFocus,
}: Props<Input, Output>): ReactNode {
  const inputStyles = useInputStyles();
  const colors = useColors();
  const { notation, formatAmountInput } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <Card variant="summary" style={[styles.card, fieldState.invalid && inputStyles.invalid]}>
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      <View style={styles.row}>
        <Text variant="title" color="textMuted" allowFontScaling={false}>
          {notation.currencySymbol}
        </Text>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(removeCurrency(text, notation))}
          placeholder={formatAmountInput(0)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          inputMode="decimal"
          returnKeyType="done"
          autoComplete="off"
          autoFocus={autoFocus}
          allowFontScaling={false}
          style={[inputStyles.text, styles.input]}
        />
      </View>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
    </Card>
  );
}

// A lineHeight misaligns the text of a TextInput on iOS, so it sets the height instead.
const { lineHeight, ...displayFont } = TYPOGRAPHY.display;

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    ...displayFont,
    flex: 1,
    minWidth: 0,
    height: lineHeight + SPACING.xs,
    padding: 0,
    includeFontPadding: false,
  },
});
