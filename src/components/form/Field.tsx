import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { FieldError } from './FieldError';
import { Text } from '../ui/Text';

interface Props {
  label?: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Lays out a control with its label above, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      {/* The control repeats the label as its accessible name. */}
      {label && (
        <Text aria-hidden variant="label" color="textMuted" style={styles.inset}>
          {label}
        </Text>
      )}
      {children}
      {errorMessage && <FieldError message={errorMessage} />}
      {hint && !errorMessage && (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.xs },
});
