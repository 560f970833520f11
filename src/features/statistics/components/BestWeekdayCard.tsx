import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { DailyTotals } from '@/features/entries/utils/totals';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { findBestWeekday } from '../utils/indicators';

export function BestWeekdayCard({ days }: { days: readonly DailyTotals[] }): ReactNode {
  const { statistics } = useMessages();
  const { formatDate, formatMoney } = useFormatters();
  const bestWeekday = findBestWeekday(days);
  if (!bestWeekday) return null;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="trophy" color="seriesAmber" />}
        title={statistics.bestWeekday(formatDate(bestWeekday.date, 'weekday'))}
        subtitle={statistics.averageEarnings(formatMoney(bestWeekday.averageEarningsCents))}
      />
    </ListCard>
  );
}
