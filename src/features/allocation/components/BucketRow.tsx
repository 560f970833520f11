import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import type { CalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { BUCKET_ICONS } from './bucket-icons';
import type { AllocatedBucket } from '../hooks/use-day-allocation';

interface Props {
  bucket: AllocatedBucket;
  date: CalendarDate;
}

export function BucketRow({ bucket, date }: Props): ReactNode {
  const { allocation } = useMessages();
  const { formatMoney, formatPercent, formatDate } = useFormatters();
  const { isNarrow } = useLayout();
  const monthTotal = allocation.monthTotal(
    formatMoney(bucket.monthCents),
    formatDate(date, 'shortMonth'),
  );

  return (
    <ListRow
      leading={<IconTile {...BUCKET_ICONS[bucket.key]} size={isNarrow ? 'small' : 'medium'} />}
      title={allocation.buckets[bucket.key]}
      subtitle={joinDetails(formatPercent(bucket.percent), bucket.monthCents > 0 && monthTotal)}
      value={
        <Text
          variant="heading"
          color={bucket.dayCents > 0 ? 'text' : 'neutral'}
          isNumeric
          testID={`bucket-${bucket.key}`}
        >
          {formatMoney(bucket.dayCents)}
        </Text>
      }
    />
  );
}
