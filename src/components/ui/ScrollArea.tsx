import { createContext, useCallback, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

// Leaves room above an error for its field and that field's label.
const SCROLL_MARGIN = 140;

export const ScrollIntoViewContext = createContext<((element: View) => void) | null>(null);

export function ScrollArea({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);

  // Errors that appear in the same frame call in document order, and the first one is the target.
  const scrollIntoView = useCallback((element: View) => {
    if (isScrollPendingRef.current) return;
    isScrollPendingRef.current = true;
    requestAnimationFrame(() => {
      isScrollPendingRef.current = false;
      if (!contentRef.current) return;
      element.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) });
      });
    });
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
