import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useFeedback } from '@/providers/FeedbackProvider';

import { updateBucketPercents } from '../repository';
import type { Bucket } from '../schema';

export function useSaveBuckets(): (buckets: readonly Bucket[]) => Promise<void> {
  const database = useDatabase();
  const { allocation } = useMessages();
  const { showToast } = useFeedback();

  return async (buckets) => {
    await database.runTransaction((connection) => updateBucketPercents(connection, buckets));
    showToast({ message: allocation.saved });
  };
}
