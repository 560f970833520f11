import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { useInputStyles } from './use-input-styles';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { LabeledAction } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  text: string;
  icon: IconName;
  isEmpty: boolean;
  isInvalid?: boolean;
  onPress: () => void;
  /** Replaces `icon` with a button that empties the field. */
  clearAction?: LabeledAction | null;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  text,
  icon,
  isEmpty,
  isInvalid,
  onPress,
  clearAction,
}: Props): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.frame, isInvalid && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[inputStyles.content, styles.button, clearAction && styles.beforeClear]}
      >
        <Text color={isEmpty ? 'textMuted' : 'text'} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        {!clearAction && <Icon name={icon} color="textMuted" size={18} />}
      </Touchable>
      {clearAction && <IconButton icon="close-circle" color="textMuted" {...clearAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  beforeClear: { paddingRight: 0 },
  text: { flex: 1 },
});
