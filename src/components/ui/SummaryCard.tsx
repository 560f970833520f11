import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { SPACING } from '@/theme/dimensions';
import { TYPOGRAPHY } from '@/theme/typography';

import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { SpacedRow } from './SpacedRow';
import { Text } from './Text';

// An upper bound on the mean glyph width of a formatted amount in Inter Bold, in em.
const MEAN_GLYPH_WIDTH_EM = 0.6;

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  valueTestId?: string;
  unit?: string;
  badge?: BadgeProps | null;
  action?: ReactNode;
  /** `Metric` elements, shown under a divider. */
  metrics?: ReactNode;
  children?: ReactNode;
}

export function SummaryCard({
  label,
  value,
  valueColor,
  valueTestId,
  unit,
  badge,
  action,
  metrics,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { cardContentWidth } = useLayout();
  const fittingFontSize = Math.floor(cardContentWidth / (value.length * MEAN_GLYPH_WIDTH_EM));
  const fontSize = Math.min(TYPOGRAPHY.display.fontSize, fittingFontSize);

  return (
    <Card variant="summary">
      <View>
        <SpacedRow style={styles.header}>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          {badge && <Badge {...badge} />}
        </SpacedRow>
        <SpacedRow>
          <View style={styles.value}>
            <Text
              variant="display"
              color={valueColor}
              testID={valueTestId}
              isNumeric
              allowFontScaling={false}
              style={{ fontSize }}
            >
              {value}
            </Text>
            {unit && (
              <Text variant="metric" color="textMuted">
                {unit}
              </Text>
            )}
          </View>
          {action}
        </SpacedRow>
      </View>
      {metrics && <View style={styles.metrics}>{metrics}</View>}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { minHeight: 24 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.summaryBorder,
    paddingTop: SPACING.md,
  },
}));
