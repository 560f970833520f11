import type { ReactNode } from 'react';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { TOTAL_PERCENT, type Bucket } from '../schema';
import { BucketBar } from './BucketBar';
import { sumPercents } from '../utils/allocation';

export function PercentTotalCard({ buckets }: { buckets: readonly Bucket[] }): ReactNode {
  const { allocation } = useMessages();
  const { formatPercent } = useFormatters();
  const totalPercent = sumPercents(buckets);
  const isComplete = totalPercent === TOTAL_PERCENT;
  const describeDifference =
    totalPercent > TOTAL_PERCENT ? allocation.removeToSave : allocation.addToSave;
  const difference = formatPercent(Math.abs(totalPercent - TOTAL_PERCENT));

  return (
    <SummaryCard
      label={allocation.total}
      value={formatPercent(totalPercent)}
      valueColor={isComplete ? 'positive' : 'negative'}
      valueTestId="percent-total"
      badge={isComplete ? null : { label: describeDifference(difference), tone: 'negative' }}
    >
      <BucketBar buckets={buckets} />
    </SummaryCard>
  );
}
