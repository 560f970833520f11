import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { IconTile, type ColoredIcon } from './IconTile';
import { Text } from './Text';

/** Stands for a figure that has no data behind it. */
export const MISSING_VALUE = '–';

interface Props {
  label: string;
  value: string;
  tile?: ColoredIcon | false;
  /** How many metrics share a line when their values fit. */
  columnCount?: 2 | 3;
  testID?: string;
}

export function Metric({ label, value, tile, columnCount = 2, testID }: Props): ReactNode {
  return (
    <View accessible style={[styles.metric, columnCount === 2 ? styles.half : styles.third]}>
      {tile && <IconTile {...tile} />}
      <View style={styles.text}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="metric" isNumeric testID={testID}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  half: { minWidth: '47%' },
  third: { minWidth: '30%' },
  text: { flexShrink: 1 },
});
