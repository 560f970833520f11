import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Metric } from '@/components/ui/Metric';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

export function TodayCard({ earningsCents }: { earningsCents: number }): ReactNode {
  const { home } = useMessages();
  const { formatMoney } = useFormatters();

  return (
    <Card>
      <Metric
        label={home.todayEarnings}
        value={formatMoney(earningsCents)}
        testID="today-earnings"
      />
    </Card>
  );
}
