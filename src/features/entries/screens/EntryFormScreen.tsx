import { Activity, useState, type ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useRecordSnapshot } from '@/hooks/use-database-query';
import { useIsPreloaded } from '@/hooks/use-is-preloaded';
import { useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';

import { EntryForm } from '../components/EntryForm';
import { useEntryFormOptions } from '../hooks/use-entry-form-options';
import { findEntry } from '../repository';
import { ENTRY_KINDS, type EntryKind } from '../schema';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactNode {
  const { kind, entryId, date } = route.params;
  const { entries } = useMessages();
  const optionsQuery = useEntryFormOptions();
  const entryQuery = useRecordSnapshot(entryId, (connection, id) =>
    findEntry(connection, kind, id),
  );

  // The form reads its initial values once, so a preloaded one remounts when their sources change.
  const isPreloaded = useIsPreloaded();
  const latestDefaultsKey = JSON.stringify([optionsQuery.data, useToday()]);
  const [defaultsKey, setDefaultsKey] = useState(latestDefaultsKey);
  if (isPreloaded && defaultsKey !== latestDefaultsKey) setDefaultsKey(latestDefaultsKey);

  // A preloaded route can open as either kind, so it renders the other one too, at idle priority.
  const formKinds = isPreloaded ? ENTRY_KINDS : [kind];

  function getTitle(formKind: EntryKind): string {
    return entryId ? entries[formKind].editTitle : entries[formKind].newTitle;
  }

  return (
    <QueryScreen title={getTitle(kind)} query={entryQuery}>
      {(entry) => (
        <QueryScreen title={getTitle(kind)} query={optionsQuery}>
          {(options) =>
            formKinds.map((formKind) => (
              <Activity
                key={`${formKind}:${date}:${defaultsKey}`}
                mode={formKind === kind ? 'visible' : 'hidden'}
              >
                <EntryForm
                  title={getTitle(formKind)}
                  kind={formKind}
                  entry={entry}
                  initialDate={date}
                  {...options[formKind]}
                />
              </Activity>
            ))
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
