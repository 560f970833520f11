import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ScreenProps } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';

import { AddLookupSheet } from '../components/AddLookupSheet';
import { EditLookupSheet } from '../components/EditLookupSheet';
import { LookupAvatar } from '../components/LookupAvatar';
import { useLookups } from '../hooks/use-lookups';
import type { Lookup } from '../schema';

export function LookupListScreen({ route }: ScreenProps<'LookupList'>): ReactNode {
  const { kind } = route.params;
  const messages = useMessages().lookups;
  const query = useLookups(kind);
  const [isAdding, setIsAdding] = useState(false);
  const [editedLookup, setEditedLookup] = useState<Lookup | null>(null);

  const activeLookups = query.data?.filter((lookup) => !lookup.archived) ?? [];
  const archivedLookups = query.data?.filter((lookup) => lookup.archived) ?? [];

  function renderRow(lookup: Lookup): ReactNode {
    return (
      <LinkRow
        key={lookup.id}
        leading={<LookupAvatar lookup={lookup} />}
        title={lookup.name}
        onPress={() => setEditedLookup(lookup)}
      />
    );
  }

  return (
    <Screen
      title={messages[kind].title}
      footer={<Button label={messages[kind].add} onPress={() => setIsAdding(true)} />}
    >
      <ScrollArea>
        <QueryContent query={query}>
          {() =>
            activeLookups.length > 0 ? (
              <ListCard>{activeLookups.map(renderRow)}</ListCard>
            ) : (
              <EmptyState icon="apps" {...messages[kind].empty} />
            )
          }
        </QueryContent>
        {archivedLookups.length > 0 && (
          <>
            <SectionHeader title={messages.archived} />
            <ListCard>{archivedLookups.map(renderRow)}</ListCard>
          </>
        )}
      </ScrollArea>
      {isAdding && (
        <AddLookupSheet
          kind={kind}
          activeLookups={activeLookups}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedLookup && (
        <EditLookupSheet lookup={editedLookup} onClose={() => setEditedLookup(null)} />
      )}
    </Screen>
  );
}
