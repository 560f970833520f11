import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isTabBarHidden } from '@/config/routes';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/dimensions';

import { ScreenFeedback } from './ScreenFeedback';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps {
  /** The main action. It stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ footer, children, ...titleBarProps }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = isTabBarHidden(useRoute().name) ? insets.bottom : 0;

  return (
    // The keyboard covers the bottom inset, so the offset removes it from the avoided height.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <TitleBar {...titleBarProps} />
        <View style={styles.fill}>
          {children}
          <ScreenFeedback />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
