import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Footnote({ text, icon }: { text: string; icon?: IconName }): ReactNode {
  return (
    <View style={styles.footnote}>
      {icon && <Icon name={icon} color="textMuted" size={14} />}
      <Text variant="caption" color="textMuted" align="center" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
