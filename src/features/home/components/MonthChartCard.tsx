import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { DailyEarningsChart } from '@/features/entries/components/DailyEarningsChart';
import type { DailyTotals } from '@/features/entries/utils/totals';
import { useMessages } from '@/i18n/LocaleProvider';
import type { DateRange } from '@/utils/dates';

interface Props {
  range: DateRange;
  days: readonly DailyTotals[];
}

export function MonthChartCard({ range, days }: Props): ReactNode {
  const navigation = useNavigation();
  const { entries, home } = useMessages();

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
    <Card>
      <Text role="heading" variant="heading">
        {entries.dailyEarnings}
      </Text>
      <DailyEarningsChart range={range} days={days} height={72} />
    </Card>
  );
}
