import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SearchInput } from '@/components/form/SearchInput';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { OptionRow } from '@/components/ui/OptionRow';
import { useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';
import { sortMatchesFirst } from '@/utils/arrays';
import { normalizeText } from '@/utils/text';

import { FormatSample } from './FormatSample';

interface Props {
  options: readonly { value: string; title: string; subtitle: string }[];
  value: string;
  hint: string;
  onChange: (value: string) => void;
}

export function SearchableOptionList({ options, value, hint, onChange }: Props): ReactNode {
  const { common } = useMessages();
  const [searchText, setSearchText] = useState('');
  // The initial selection is listed first, and rows do not move when the selection changes.
  const [initialValue] = useState(value);

  const searchTerm = normalizeText(searchText);
  const sortedOptions = sortMatchesFirst(options, (option) => option.value === initialValue);
  const matches = sortedOptions.filter(({ title, subtitle }) =>
    normalizeText(`${title} ${subtitle}`).includes(searchTerm),
  );

  return (
    <>
      <View style={styles.header}>
        <FormatSample hint={hint} />
        <SearchInput label={common.search} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlatList
        role="radiogroup"
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <OptionRow
              title={item.title}
              subtitle={item.subtitle}
              isSelected={item.value === value}
              onPress={() => onChange(item.value)}
            />
          </ListCardCell>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={common.noMatches}
            action={{ label: common.clearSearch, onPress: () => setSearchText('') }}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  list: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
