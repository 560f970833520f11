import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { ListCardCell } from '@/components/ui/ListCardCell';
import type { WorkLog } from '@/features/work-logs/schema';
import { SPACING } from '@/theme/dimensions';

import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import type { EntryListItem } from '../utils/entry-list-items';

interface Props extends Pick<
  FlatListProps<EntryListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  items: readonly EntryListItem[];
  workLogs: readonly WorkLog[];
}

export function EntryList({ items, workLogs, ...listProps }: Props): ReactNode {
  function renderItem({ item }: { item: EntryListItem }): ReactElement {
    if (item.type === 'day') {
      const workLog = workLogs.find(({ date }) => date === item.date);
      return <DayHeader date={item.date} subtotalCents={item.subtotalCents} workLog={workLog} />;
    }
    return (
      <ListCardCell isFirst={item.isFirst} isLast={item.isLast}>
        <EntryRow entry={item.entry} />
      </ListCardCell>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
