import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { LookupAvatar } from '@/features/lookups/components/LookupAvatar';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters } from '@/i18n/LocaleProvider';
import { joinDetails } from '@/utils/text';

import { LOOKUP_KINDS, type EntryDetails } from '../schema';
import { getSignedCents } from '../utils/totals';

export function EntryRow({ entry }: { entry: EntryDetails }): ReactNode {
  const navigation = useNavigation();
  const { formatSignedMoney } = useFormatters();
  const { isNarrow } = useLayout();
  const { kind, lookupName, colorIndex, seedKey } = entry;

  return (
    <ListRow
      leading={
        <LookupAvatar
          lookup={{ kind: LOOKUP_KINDS[kind], name: lookupName, colorIndex, seedKey }}
          size={isNarrow ? 'small' : 'medium'}
        />
      }
      title={lookupName}
      subtitle={joinDetails(entry.note, entry.vehicleName)}
      subtitleLineCount={2}
      value={
        <Text variant="label" color={kind === 'earning' ? 'positive' : 'text'} isNumeric>
          {formatSignedMoney(getSignedCents(entry))}
        </Text>
      }
      onPress={() => navigation.navigate('EntryForm', { kind, entryId: entry.id })}
      testID="entry-row"
    />
  );
}
