import { Activity, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchInput } from '@/components/form/SearchInput';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsPreloaded } from '@/hooks/use-is-preloaded';
import { useMessages } from '@/i18n/LocaleProvider';
import { useSelectedMonth } from '@/providers/SelectedMonthProvider';
import { SPACING } from '@/theme/dimensions';

import { AddEntryButtons } from '../components/AddEntryButtons';
import { MonthEntryList } from '../components/MonthEntryList';
import { MonthStepper } from '../components/MonthStepper';
import { SearchResultList } from '../components/SearchResultList';
import { useMonthEntries } from '../hooks/use-month-entries';
import { ENTRY_FILTERS, type EntryFilter } from '../schema';

export function EntriesScreen(): ReactNode {
  const { common, entries } = useMessages();
  const isPreloaded = useIsPreloaded();
  const monthQuery = useMonthEntries(useSelectedMonth());
  const [filter, setFilter] = useState<EntryFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  return (
    // Hidden content renders at idle priority and runs no effects, so monthQuery is mounted above it.
    <Activity mode={isPreloaded ? 'hidden' : 'visible'}>
      <Screen
        isTabRoot
        title={common.tabs.entries}
        accessory={!isSearching && <MonthStepper />}
        footer={!isSearching && <AddEntryButtons />}
      >
        <View style={styles.toolbar}>
          <View style={styles.filterRow}>
            <View style={styles.filter}>
              <SegmentedControl
                label={entries.filterLabel}
                options={ENTRY_FILTERS.map((value) => ({ value, label: entries.filters[value] }))}
                value={filter}
                onChange={setFilter}
              />
            </View>
            {isSearching ? (
              <IconButton
                icon="close"
                label={entries.closeSearch}
                isFilled
                onPress={() => setSearchText(null)}
              />
            ) : (
              <IconButton
                icon="search"
                label={common.search}
                isFilled
                onPress={() => setSearchText('')}
              />
            )}
          </View>
          {isSearching && (
            <SearchInput
              label={entries.searchLabel}
              value={searchText}
              onChangeText={setSearchText}
              autoFocus
            />
          )}
        </View>
        {isSearching ? (
          <SearchResultList text={searchText} filter={filter} onClear={() => setSearchText('')} />
        ) : (
          <MonthEntryList query={monthQuery} filter={filter} />
        )}
      </Screen>
    </Activity>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  filterRow: { flexDirection: 'row', gap: SPACING.sm },
  filter: { flex: 1 },
});
