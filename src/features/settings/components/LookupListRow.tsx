import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { useLookups } from '@/features/lookups/hooks/use-lookups';
import type { LookupKind } from '@/features/lookups/schema';
import { useMessages } from '@/i18n/LocaleProvider';

export function LookupListRow({ kind }: { kind: LookupKind }): ReactNode {
  const navigation = useNavigation();
  const { title } = useMessages().lookups[kind];
  const activeCount = useLookups(kind).data?.filter((lookup) => !lookup.archived).length;

  return (
    <LinkRow
      title={title}
      value={activeCount?.toString()}
      onPress={() => navigation.navigate('LookupList', { kind })}
    />
  );
}
