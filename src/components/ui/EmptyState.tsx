import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/dimensions';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';

interface Props {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyState({ icon, color = 'accent', title, message, action }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} color={color} size="large" />
      <Text variant="label" align="center" style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text variant="caption" color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <TextButton {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  title: { maxWidth: 260, marginTop: SPACING.sm },
  message: { maxWidth: 280 },
  action: { marginBottom: -SPACING.md },
});
