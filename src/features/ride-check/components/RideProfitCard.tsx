import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/ui/Badge';
import { Metric, MISSING_VALUE } from '@/components/ui/Metric';
import { getNetTone } from '@/components/ui/net-tone';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import type { RideProfit } from '../utils/ride-profit';

interface Props {
  profit: RideProfit | null;
  averageHourlyCents: number | null;
}

export function RideProfitCard({ profit, averageHourlyCents }: Props): ReactNode {
  const { rideCheck } = useMessages();
  const { formatMoney } = useFormatters();
  const hourlyCents = profit?.hourlyNetCents ?? null;

  function formatOptionalMoney(cents: number | null): string {
    return cents === null ? MISSING_VALUE : formatMoney(cents);
  }

  function getBadge(): BadgeProps | null {
    if (profit && profit.netCents < 0) return { label: rideCheck.loss, tone: 'negative' };
    if (hourlyCents === null || averageHourlyCents === null || hourlyCents === averageHourlyCents)
      return null;
    return hourlyCents > averageHourlyCents
      ? { label: rideCheck.aboveAverage, tone: 'positive' }
      : { label: rideCheck.belowAverage, tone: 'warning' };
  }

  function getMissingDataHint(): string | null {
    if (hourlyCents === null) return rideCheck.needsRide;
    return averageHourlyCents === null ? rideCheck.needsHours : null;
  }

  const hint = getMissingDataHint();

  return (
    <SummaryCard
      label={rideCheck.net}
      value={formatOptionalMoney(profit?.netCents ?? null)}
      valueColor={getNetTone(profit?.netCents ?? 0)}
      valueTestId="ride-net"
      badge={getBadge()}
      metrics={
        <>
          <Metric
            label={rideCheck.hourlyRate}
            value={formatOptionalMoney(hourlyCents)}
            testID="ride-hourly-rate"
          />
          <Metric label={rideCheck.average} value={formatOptionalMoney(averageHourlyCents)} />
        </>
      }
    >
      {hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </SummaryCard>
  );
}
