import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { ListCardCell } from '@/components/ui/ListCardCell';
import { SPACING } from '@/theme/dimensions';

import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import type { EntryListItem } from '../utils/entry-list-items';

interface Props extends Pick<
  FlatListProps<EntryListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  items: readonly EntryListItem[];
}

function renderItem({ item }: { item: EntryListItem }): ReactElement {
  if (item.type === 'day') {
    return <DayHeader date={item.date} subtotalCents={item.subtotalCents} workLog={item.workLog} />;
  }
  return (
    <ListCardCell isFirst={item.isFirst} isLast={item.isLast}>
      <EntryRow entry={item.entry} />
    </ListCardCell>
  );
}

export function EntryList({ items, ...listProps }: Props): ReactNode {
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={8}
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
