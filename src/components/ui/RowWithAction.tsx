import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { SPACING } from '@/theme/dimensions';

const MIN_ROW_WIDTH = 180;

interface Props {
  action: ReactNode;
  children: ReactNode;
}

/** Puts a button beside a row. Screen readers cannot reach a button inside a pressable row. */
export function RowWithAction({ action, children }: Props): ReactNode {
  const { fontScale } = useLayout();
  return (
    <View style={styles.container}>
      <View style={[styles.row, { flexBasis: MIN_ROW_WIDTH * fontScale }]}>{children}</View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
  row: { flexGrow: 1, flexShrink: 1 },
  action: { paddingVertical: SPACING.sm },
});
