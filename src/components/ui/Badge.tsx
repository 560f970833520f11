import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS } from '@/theme/dimensions';
import { useColors } from '@/theme/ThemeProvider';

import { Text } from './Text';

const BACKGROUND_COLORS = {
  positive: 'positiveTint',
  negative: 'negativeTint',
  warning: 'warningTint',
  neutral: 'insetSurface',
} satisfies Partial<Record<ColorName, ColorName>>;

export interface BadgeProps {
  label: string;
  tone: keyof typeof BACKGROUND_COLORS;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const backgroundColor = useColors()[BACKGROUND_COLORS[tone]];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
