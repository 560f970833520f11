import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { SPACING } from '@/theme/dimensions';
import { getEarlierDate, getMonthRange } from '@/utils/dates';

import { DailyEarningsChart } from './DailyEarningsChart';
import { EntryList } from './EntryList';
import type { MonthEntries } from '../hooks/use-month-entries';
import type { EntryFilter } from '../schema';
import { buildEntryListItems } from '../utils/entry-list-items';

interface Props {
  query: UseQueryResult<MonthEntries>;
  filter: EntryFilter;
}

export function MonthEntryList({ query, filter }: Props): ReactNode {
  const navigation = useNavigation();
  const messages = useMessages().entries;
  const today = useToday();

  if (!query.isSuccess) {
    return (
      <ScrollArea>
        <QueryContent query={query} />
      </ScrollArea>
    );
  }

  const { month, entries, days, workLogs } = query.data;
  const range = getMonthRange(month);
  const visibleEntries = entries.filter((entry) => filter === 'all' || entry.kind === filter);
  // A day with only a work log gets a header too, since the header is the way to edit it.
  const extraDates = filter === 'all' ? workLogs.map((workLog) => workLog.date) : [];
  const items = buildEntryListItems(visibleEntries, workLogs, extraDates);
  const missingKind = filter === 'all' || entries.length === 0 ? 'earning' : filter;

  return (
    <EntryList
      key={month}
      items={items}
      ListHeaderComponent={
        visibleEntries.length > 0 && filter !== 'expense' ? (
          <Card style={styles.chartCard}>
            <DailyEarningsChart range={range} days={days} height={52} />
          </Card>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="wallet"
          title={entries.length === 0 ? messages.emptyMonth : messages[missingKind].emptyFilter}
          action={{
            label: messages[missingKind].add,
            onPress: () =>
              navigation.navigate('EntryForm', {
                kind: missingKind,
                date: getEarlierDate(range.endDate, today),
              }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingBottom: SPACING.sm },
});
