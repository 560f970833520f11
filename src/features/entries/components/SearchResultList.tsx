import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useMessages } from '@/i18n/LocaleProvider';

import { EntryList } from './EntryList';
import { useEntrySearch } from '../hooks/use-entry-search';
import type { EntryFilter } from '../schema';
import { buildEntryListItems } from '../utils/entry-list-items';

const PAGE_SIZE = 100;

interface Props {
  text: string;
  filter: EntryFilter;
  onClear: () => void;
}

export function SearchResultList({ text, filter, onClear }: Props): ReactNode {
  const { common, entries } = useMessages();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useEntrySearch({ text, filter, limit });
  const results = query.isSuccess ? query.data : { entries: [], workLogs: [], hasMore: false };

  return (
    <EntryList
      items={buildEntryListItems(results.entries, results.workLogs)}
      onEndReached={results.hasMore ? () => setLimit(results.entries.length + PAGE_SIZE) : null}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="search"
              title={common.noMatches}
              message={entries.searchHint}
              action={{ label: common.clearSearch, onPress: onClear }}
            />
          )}
        </QueryContent>
      }
    />
  );
}
