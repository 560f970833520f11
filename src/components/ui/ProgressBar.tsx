import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeProvider';
import { clampNumber } from '@/utils/numbers';

interface Props {
  label: string;
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  const percent = clampNumber(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.insetSurface }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
