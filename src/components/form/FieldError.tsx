import { use, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { ScrollIntoViewContext } from '../ui/ScrollArea';
import { Text } from '../ui/Text';

/** Announces itself to screen readers and scrolls into view when it appears. */
export function FieldError({ message }: { message: string }): ReactNode {
  const scrollIntoView = use(ScrollIntoViewContext);
  const containerRef = useRef<View>(null);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    if (containerRef.current) scrollIntoView?.(containerRef.current);
  }, [message, scrollIntoView]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.error}>
      <Icon name="alert-circle" color="negative" size={17} />
      <Text role="alert" variant="caption" color="negative" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 5 },
  message: { flex: 1 },
});
