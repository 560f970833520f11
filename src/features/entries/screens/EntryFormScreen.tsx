import { useState, type ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useRecordSnapshot } from '@/hooks/use-database-query';
import { useIsPreloaded } from '@/hooks/use-is-preloaded';
import { useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';

import { EntryForm } from '../components/EntryForm';
import { useEntryFormOptions } from '../hooks/use-entry-form-options';
import { findEntry } from '../repository';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactNode {
  const { kind, entryId, date } = route.params;
  const { newTitle, editTitle } = useMessages().entries[kind];
  const optionsQuery = useEntryFormOptions();
  const entryQuery = useRecordSnapshot(entryId, (connection, id) =>
    findEntry(connection, kind, id),
  );
  const title = entryId ? editTitle : newTitle;

  // The form reads its initial values once, so a preloaded one remounts when their sources change.
  const isPreloaded = useIsPreloaded();
  const latestDefaultsKey = JSON.stringify([optionsQuery.data?.[kind], useToday()]);
  const [defaultsKey, setDefaultsKey] = useState(latestDefaultsKey);
  if (isPreloaded && defaultsKey !== latestDefaultsKey) setDefaultsKey(latestDefaultsKey);

  return (
    <QueryScreen title={title} query={entryQuery}>
      {(entry) => (
        <QueryScreen title={title} query={optionsQuery}>
          {(options) => (
            <EntryForm
              key={`${kind}:${date}:${defaultsKey}`}
              title={title}
              kind={kind}
              entry={entry}
              initialDate={date}
              {...options[kind]}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
