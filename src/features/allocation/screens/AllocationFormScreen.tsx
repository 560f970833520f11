import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import { useSnapshotQuery } from '@/hooks/use-database-query';
import { useMessages } from '@/i18n/LocaleProvider';

import { AllocationForm } from '../components/AllocationForm';
import { listBuckets } from '../repository';

export function AllocationFormScreen(): ReactNode {
  const title = useMessages().allocation.editPercentages;
  const query = useSnapshotQuery(listBuckets);

  return (
    <QueryScreen title={title} query={query}>
      {(buckets) => <AllocationForm title={title} storedBuckets={buckets} />}
    </QueryScreen>
  );
}
