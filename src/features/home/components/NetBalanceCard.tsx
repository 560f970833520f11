import type { ReactNode } from 'react';

import { getNetTone } from '@/components/ui/net-tone';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { TotalsMetrics } from '@/features/entries/components/TotalsMetrics';
import { calculateTotals, type DailyTotals } from '@/features/entries/utils/totals';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { getNetSign } from '@/utils/money';

export function NetBalanceCard({ days }: { days: readonly DailyTotals[] }): ReactNode {
  const { entries, home } = useMessages();
  const { formatMoney } = useFormatters();
  const totals = calculateTotals(days);
  const tone = getNetTone(totals.netCents);

  return (
    <SummaryCard
      label={entries.netBalance}
      value={formatMoney(totals.netCents)}
      valueColor={tone}
      valueTestId="net-total"
      badge={days.length > 0 ? { label: home.netSigns[getNetSign(totals.netCents)], tone } : null}
      metrics={<TotalsMetrics totals={totals} testIdSuffix="total" />}
    />
  );
}
