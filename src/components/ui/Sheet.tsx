import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedbackOutlet } from '@/hooks/use-feedback-outlet';
import { useMessages } from '@/i18n/LocaleProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/dimensions';

import { ConfirmationDialog } from './ConfirmationDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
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
  const { common } = useMessages();
  const { toast, confirmation } = useFeedbackOutlet();

  // KeyboardAvoidingView does not detect a keyboard that is already open when it mounts.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay
      onShow={onShow}
      onRequestClose={() => (confirmation ? confirmation.onResponse(false) : onClose())}
    >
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
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="metric" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" color="textMuted" label={common.close} onPress={onClose} />
          </View>
          <ScrollArea>{children}</ScrollArea>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {/* Not a second Modal: iOS can freeze when two stacked modals close together. */}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: 20,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
