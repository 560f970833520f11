import type { ReactNode } from 'react';

import { Metric, MISSING_VALUE } from '@/components/ui/Metric';
import { getNetTone } from '@/components/ui/net-tone';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { getSignPrefix } from '@/i18n/money-formatters';

import type { PeriodStatistics } from '../hooks/use-period-statistics';
import { calculateMarginPercent } from '../utils/indicators';
import { calculateRate, type Rate } from '../utils/rates';

export function PeriodNetCard({
  period,
  totals,
  changePercent,
  days,
  workLogs,
}: PeriodStatistics): ReactNode {
  const { entries, statistics } = useMessages();
  const { distanceUnit, formatMoney, formatPercent } = useFormatters();

  const hourlyRate = calculateRate(totals.netCents, 'hour', { days, workLogs });
  const distanceRate = calculateRate(totals.netCents, distanceUnit, { days, workLogs });
  const marginPercent = calculateMarginPercent(totals);
  const perDistanceLabel = statistics.perDistance[distanceUnit];

  function formatRate(rate: Rate | null): string {
    return rate ? formatMoney(rate.centsPerUnit) : MISSING_VALUE;
  }

  function describeBasis(label: string, rate: Rate | null): string | null {
    return rate && statistics.rateBasis(label, rate.loggedDayCount, rate.workedDayCount);
  }

  function describeChange(percent: number): string {
    return `${getSignPrefix(percent)}${formatPercent(Math.abs(percent))} ${statistics.versus[period.unit]}`;
  }

  return (
    <SummaryCard
      label={entries.netBalance}
      value={formatMoney(totals.netCents)}
      valueColor={getNetTone(totals.netCents)}
      valueTestId="period-net"
      badge={
        changePercent === null
          ? null
          : { label: describeChange(changePercent), tone: getNetTone(changePercent) }
      }
      metrics={
        <>
          <Metric
            isFlexible
            label={statistics.perHour}
            value={formatRate(hourlyRate)}
            testID="hourly-rate"
          />
          <Metric
            isFlexible
            label={perDistanceLabel}
            value={formatRate(distanceRate)}
            testID="distance-rate"
          />
          <Metric
            isFlexible
            label={statistics.margin}
            value={marginPercent === null ? MISSING_VALUE : formatPercent(marginPercent)}
            testID="margin"
          />
        </>
      }
    >
      <Text variant="caption" color="textMuted">
        {[
          describeBasis(statistics.perHour, hourlyRate) ?? statistics.needsHours,
          describeBasis(perDistanceLabel, distanceRate) ?? statistics.needsDistance,
        ].join('\n')}
      </Text>
    </SummaryCard>
  );
}
