import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessages } from '@/i18n/LocaleProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/dimensions';

import { IconButton } from './IconButton';
import { Text } from './Text';

// A shorter movement is still a tap on the close button.
const MIN_DRAG_DISTANCE_PX = 10;
const CLOSE_DISTANCE_PX = 80;
const CLOSE_VELOCITY_PX_PER_SECOND = 800;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The surface of a sheet. Its header can be dragged down, which calls `onClose`. */
export function SheetPanel({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { common } = useMessages();
  const [translateY, setTranslateY] = useState(0);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(MIN_DRAG_DISTANCE_PX)
    .onUpdate(({ translationY }) => setTranslateY(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // The sheet stays open when onClose asks about unsaved input.
      setTranslateY(0);
      const isClosing =
        translationY > CLOSE_DISTANCE_PX || velocityY > CLOSE_VELOCITY_PX_PER_SECOND;
      if (isCompleted && isClosing) onClose();
    });

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.dragHandle} />
          <Text role="heading" variant="metric" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" color="textMuted" label={common.close} onPress={onClose} />
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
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
    paddingTop: SPACING.lg,
    paddingLeft: 20,
  },
  dragHandle: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textMuted,
    opacity: 0.4,
  },
  title: { flex: 1 },
}));
