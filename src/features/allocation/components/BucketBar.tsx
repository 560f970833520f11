import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/ThemeProvider';

import type { Bucket } from '../schema';
import { BUCKET_ICONS } from './bucket-icons';

/** Decorative: the rows under it give the same percentages as text. */
export function BucketBar({ buckets }: { buckets: readonly Bucket[] }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {buckets
        .filter(({ percent }) => percent > 0)
        .map(({ key, percent }) => (
          <View
            key={key}
            style={[
              styles.segment,
              { flexGrow: percent, backgroundColor: colors[BUCKET_ICONS[key].color] },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, flexDirection: 'row', gap: 3 },
  segment: { borderRadius: 5 },
});
