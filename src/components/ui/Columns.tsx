import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { SPACING } from '@/theme/dimensions';

interface Props {
  /** Columns wrap onto new lines below this width, which grows with the font scale. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays out its children as columns of equal width. */
export function Columns({ minColumnWidth = 130, children }: Props): ReactNode {
  const flexBasis = minColumnWidth * useLayout().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
