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
  /** By default, a metric takes at least half of its line. */
  isFlexible?: boolean;
  testID?: string;
}

export function Metric({ label, value, tile, isFlexible, testID }: Props): ReactNode {
  return (
    <View accessible style={[styles.metric, isFlexible ? styles.flexible : styles.half]}>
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
  flexible: { flexGrow: 1 },
  text: { flexShrink: 1 },
});
