import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useRecordSnapshot } from '@/hooks/use-database-query';
import { useMessages } from '@/i18n/LocaleProvider';

import { EntryForm } from '../components/EntryForm';
import { useEntryFormOptions } from '../hooks/use-entry-form-options';
import { findEntry } from '../repository';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactNode {
  const { kind, entryId, date } = route.params;
  const { newTitle, editTitle } = useMessages().entries[kind];
  const optionsQuery = useEntryFormOptions(kind);
  const entryQuery = useRecordSnapshot(entryId, (connection, id) =>
    findEntry(connection, kind, id),
  );
  const title = entryId ? editTitle : newTitle;

  return (
    <QueryScreen title={title} query={entryQuery}>
      {(entry) => (
        <QueryScreen title={title} query={optionsQuery}>
          {(options) => (
            <EntryForm title={title} kind={kind} entry={entry} initialDate={date} {...options} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
