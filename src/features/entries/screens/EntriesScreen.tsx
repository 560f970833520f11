import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';

import { AddEntryButtons } from '../components/AddEntryButtons';
import { MonthEntryList } from '../components/MonthEntryList';
import { MonthStepper } from '../components/MonthStepper';
import { ENTRY_FILTERS, type EntryFilter } from '../utils/entry-list-items';

export function EntriesScreen(): ReactNode {
  const { common, entries } = useMessages();
  const [filter, setFilter] = useState<EntryFilter>('all');

  return (
    <Screen
      isTabRoot
      title={common.tabs.entries}
      accessory={<MonthStepper />}
      footer={<AddEntryButtons />}
    >
      <View style={styles.toolbar}>
        <SegmentedControl
          label={entries.filterLabel}
          options={ENTRY_FILTERS.map((value) => ({ value, label: entries.filters[value] }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <MonthEntryList filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
