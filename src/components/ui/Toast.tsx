import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFeedback, type ToastOptions } from '@/providers/FeedbackProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';
import { ColorSchemeContext, useActiveColorScheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Uses the opposite color scheme, to stand out from the cards under it. */
export function Toast(props: ToastOptions): ReactNode {
  const oppositeScheme = useActiveColorScheme() === 'dark' ? 'light' : 'dark';
  return (
    <ColorSchemeContext value={oppositeScheme}>
      <ToastContent {...props} />
    </ColorSchemeContext>
  );
}

function ToastContent({ message, isError, action }: ToastOptions): ReactNode {
  const styles = useStyles();
  const { hideToast } = useFeedback();

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, !action && styles.transparentToTouches]}>
      {isError ? (
        <Icon name="alert-circle" color="negative" />
      ) : (
        <Icon name="checkmark-circle" color="positive" />
      )}
      <Text role="status" variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} onPress={handleAction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
    paddingHorizontal: SPACING.lg,
  },
  transparentToTouches: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
}));
