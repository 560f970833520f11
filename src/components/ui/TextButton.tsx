import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface Props extends LabeledAction {
  icon?: IconName;
  color?: ColorName;
  'aria-expanded'?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ label, icon, color = 'accent', style, ...props }: Props): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
