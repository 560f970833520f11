import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';

import { SPACING } from '@/theme/dimensions';
import { useColors } from '@/theme/ThemeProvider';

import type { FieldProps } from './field-props';
import { ListRow } from '../ui/ListRow';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  subtitle: string;
}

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
      title={label}
      subtitle={subtitle}
      value={
        <Switch
          aria-label={label}
          value={field.value}
          onValueChange={field.onChange}
          hitSlop={SPACING.md}
          trackColor={{ false: colors.neutral, true: colors.primary }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
