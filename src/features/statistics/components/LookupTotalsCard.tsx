import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/LocaleProvider';
import { getSeriesColor } from '@/theme/colors';
import { sumBy } from '@/utils/numbers';

import type { LookupTotal } from '../repository';

interface Props {
  title: string;
  totals: readonly LookupTotal[];
}

export function LookupTotalsCard({ title, totals }: Props): ReactNode {
  const { formatMoney, formatPercent } = useFormatters();
  const grandTotalCents = sumBy(totals, (total) => total.totalCents);
  if (totals.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {totals.map(({ id, name, colorIndex, totalCents }) => (
        <View key={id} style={styles.item}>
          <SpacedRow>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted" isNumeric>
              {formatPercent(Math.round((totalCents * 100) / grandTotalCents))}
            </Text>
            <Text variant="label" align="right" isNumeric style={styles.amount}>
              {formatMoney(totalCents)}
            </Text>
          </SpacedRow>
          <ProgressBar
            label={name}
            fraction={totalCents / grandTotalCents}
            color={getSeriesColor(colorIndex)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6 },
  name: { flexGrow: 1, flexShrink: 1 },
  amount: { minWidth: 84 },
});
