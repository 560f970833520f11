import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING } from '@/theme/dimensions';
import { useColors } from '@/theme/ThemeProvider';

import { useInputStyles } from './use-input-styles';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  unit?: string;
  isInvalid?: boolean;
}

export function Input({ label, icon, unit, isInvalid, style, ...props }: InputProps): ReactNode {
  const inputStyles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textMuted" size={18} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        returnKeyType="done"
        autoComplete="off"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.content,
          inputStyles.text,
          unit !== undefined && styles.beforeUnit,
          style,
        ]}
        {...props}
      />
      {unit && (
        <Text variant="caption" color="textMuted" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
  beforeUnit: { paddingRight: SPACING.xs },
  unit: { paddingRight: SPACING.md },
});
