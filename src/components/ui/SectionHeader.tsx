import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { SPACING } from '@/theme/dimensions';

import { SpacedRow } from './SpacedRow';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';

interface Props {
  title: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, action }: Props): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <SpacedRow style={action && !isLargeText ? styles.withAction : styles.titleOnly}>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </SpacedRow>
  );
}

// The negative margins pull the header toward its section, inside the screen's uniform gap.
const styles = StyleSheet.create({
  titleOnly: { paddingHorizontal: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  withAction: { paddingHorizontal: SPACING.xs, marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
