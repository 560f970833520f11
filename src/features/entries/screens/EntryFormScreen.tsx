import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useLookups } from '@/features/lookups/hooks/use-lookups';
import { useMessages } from '@/i18n/LocaleProvider';

import { EntryForm } from '../components/EntryForm';
import { useEntryFormData } from '../hooks/use-entry-form-data';
import { LOOKUP_KINDS } from '../schema';

export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactNode {
  const { kind, entryId, date } = route.params;
  const { newTitle, editTitle } = useMessages().entries[kind];
  const lookupsQuery = useLookups(LOOKUP_KINDS[kind]);
  const formDataQuery = useEntryFormData(kind, entryId);
  const title = entryId ? editTitle : newTitle;

  return (
    <QueryScreen title={title} query={formDataQuery}>
      {(formData) => (
        <QueryScreen title={title} query={lookupsQuery}>
          {(lookups) => (
            <EntryForm
              title={title}
              kind={kind}
              initialDate={date}
              lookups={lookups}
              {...formData}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
