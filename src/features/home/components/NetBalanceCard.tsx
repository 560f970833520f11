import type { ReactNode } from 'react';

import { Metric } from '@/components/ui/Metric';
import { getNetTone } from '@/components/ui/net-tone';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { calculateTotals, type DailyTotals } from '@/features/entries/utils/totals';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { getNetSign } from '@/utils/money';

export function NetBalanceCard({ days }: { days: readonly DailyTotals[] }): ReactNode {
  const { entries, home } = useMessages();
  const { formatMoney } = useFormatters();
  const { isNarrow } = useLayout();
  const { earningsCents, expensesCents, netCents } = calculateTotals(days);
  const tone = getNetTone(netCents);

  return (
    <SummaryCard
      label={entries.netBalance}
      value={formatMoney(netCents)}
      valueColor={tone}
      valueTestId="net-total"
      badge={days.length > 0 ? { label: home.netSigns[getNetSign(netCents)], tone } : null}
      metrics={
        <>
          <Metric
            label={entries.filters.earning}
            value={formatMoney(earningsCents)}
            tile={!isNarrow && { icon: 'arrow-down', color: 'positive' }}
            testID="earnings-total"
          />
          <Metric
            label={entries.filters.expense}
            value={formatMoney(expensesCents)}
            tile={!isNarrow && { icon: 'arrow-up', color: 'negative' }}
            testID="expenses-total"
          />
        </>
      }
    />
  );
}
