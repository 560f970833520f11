import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedbackOutlet } from '@/hooks/use-feedback-outlet';
import { createStylesHook } from '@/theme/create-styles-hook';
import { SPACING } from '@/theme/dimensions';

import { ConfirmationDialog } from './ConfirmationDialog';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { SheetPanel } from './SheetPanel';
import { Toast } from './Toast';

// The backdrop always has room for a two-line toast.
const MIN_BACKDROP_HEIGHT = 80;

export interface SheetProps {
  title: string;
  onClose: () => void;
  onShow?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted and its screen is focused. */
export function Sheet(props: SheetProps): ReactNode {
  return useIsFocused() && <OpenSheet {...props} />;
}

function OpenSheet({ title, onClose, onShow, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, confirmation } = useFeedbackOutlet();

  // KeyboardAvoidingView does not detect a keyboard that is already open when it mounts.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay
      onShow={onShow}
      onRequestClose={() => (confirmation ? confirmation.onResponse(false) : onClose())}
    >
      {/* On Android, a Modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          aria-hidden={confirmation !== null}
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.scrim}
        >
          <View style={[styles.fill, { minHeight: insets.top + MIN_BACKDROP_HEIGHT }]}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
            {toast?.isError && <Toast {...toast} />}
          </View>
          <SheetPanel title={title} onClose={onClose}>
            <ScrollArea>{children}</ScrollArea>
            {footer && <View style={styles.footer}>{footer}</View>}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      {/* Not a second Modal: iOS can freeze when two stacked modals close together. */}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
