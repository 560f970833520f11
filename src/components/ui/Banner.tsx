import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';

import { Icon, type IconName } from './Icon';
import { SpacedRow } from './SpacedRow';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';

interface Props {
  icon: IconName;
  message: string;
  actions: readonly LabeledAction[];
}

export function Banner({ icon, message, actions }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name={icon} color="warning" />
      <View style={styles.content}>
        <Text>{message}</Text>
        <SpacedRow>
          {actions.map((action) => (
            <TextButton key={action.label} color="warning" {...action} />
          ))}
        </SpacedRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningTint,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  content: { flex: 1 },
}));
