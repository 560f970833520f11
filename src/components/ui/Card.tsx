import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';

export interface CardProps extends ViewProps {
  /** A screen has at most one summary card, which holds its main figure. */
  variant?: 'plain' | 'summary';
}

export function Card({ variant = 'plain', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  summary: { backgroundColor: colors.summaryCard, borderColor: colors.summaryBorder },
}));
