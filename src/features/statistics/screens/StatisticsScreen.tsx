import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { ScreenProps } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { getEarlierDate } from '@/utils/dates';

import { BestWeekdayCard } from '../components/BestWeekdayCard';
import { LookupTotalsCard } from '../components/LookupTotalsCard';
import { PeriodChartCard } from '../components/PeriodChartCard';
import { PeriodControls } from '../components/PeriodControls';
import { PeriodNetCard } from '../components/PeriodNetCard';
import { ShareCsvButton } from '../components/ShareCsvButton';
import { usePeriodStatistics } from '../hooks/use-period-statistics';
import { getPeriod } from '../utils/periods';

export function StatisticsScreen({ navigation, route }: ScreenProps<'Statistics'>): ReactNode {
  const { entries, statistics: messages } = useMessages();
  const today = useToday();
  const [period, setPeriod] = useState(() =>
    route.params ? getPeriod('month', route.params.monthStartDate) : getPeriod('week', today),
  );
  const query = usePeriodStatistics(period);
  const hasEntries = Boolean(query.data?.days.length);

  return (
    <Screen title={messages.title} accessory={hasEntries && <ShareCsvButton range={period} />}>
      <ScrollArea>
        <PeriodControls period={period} onChange={setPeriod} />
        <QueryContent query={query}>
          {(statistics) =>
            hasEntries ? (
              <>
                <PeriodNetCard {...statistics} />
                <PeriodChartCard {...statistics} />
                <LookupTotalsCard title={messages.byPlatform} totals={statistics.platformTotals} />
                <LookupTotalsCard title={messages.byCategory} totals={statistics.categoryTotals} />
                <BestWeekdayCard days={statistics.days} />
              </>
            ) : (
              <EmptyState
                icon="bar-chart"
                {...messages.empty}
                action={{
                  label: entries.earning.add,
                  onPress: () =>
                    navigation.navigate('EntryForm', {
                      kind: 'earning',
                      date: getEarlierDate(period.endDate, today),
                    }),
                }}
              />
            )
          }
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
