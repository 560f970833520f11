import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { DailyEarningsChart } from '@/features/entries/components/DailyEarningsChart';
import type { DailyTotals } from '@/features/entries/utils/totals';
import { useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';
import type { DateRange } from '@/utils/dates';

interface Props {
  range: DateRange;
  days: readonly DailyTotals[];
}

export function MonthChartCard({ range, days }: Props): ReactNode {
  const navigation = useNavigation();
  const { entries, home, statistics } = useMessages();

  if (days.length === 0) {
    return (
      <EmptyState
        icon="wallet"
        title={entries.emptyMonth}
        action={{
          label: home.readGuide,
          onPress: () => navigation.navigate('Guide', { guideId: 'gettingStarted' }),
        }}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SpacedRow>
        <Text role="heading" variant="heading">
          {entries.dailyEarnings}
        </Text>
        <TextButton
          label={statistics.title}
          onPress={() => navigation.navigate('Statistics', { monthStartDate: range.startDate })}
        />
      </SpacedRow>
      <DailyEarningsChart range={range} days={days} height={72} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
