import type { ReactNode } from 'react';

import { AmountChart } from '@/components/ui/AmountChart';
import type { AmountBar } from '@/components/ui/BarPlot';
import { Card } from '@/components/ui/Card';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { DailyEarningsChart } from '@/features/entries/components/DailyEarningsChart';
import { TotalsMetrics } from '@/features/entries/components/TotalsMetrics';
import { calculateTotals } from '@/features/entries/utils/totals';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { addCalendarMonths, MONTHS_PER_YEAR, toCalendarMonth } from '@/utils/dates';

import type { PeriodStatistics } from '../hooks/use-period-statistics';

const CHART_HEIGHT = 80;

export function PeriodChartCard({ period, days, totals }: PeriodStatistics): ReactNode {
  const { statistics } = useMessages();
  const { formatDate } = useFormatters();
  const today = useToday();

  function buildMonthBars(): AmountBar[] {
    return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
      const startDate = addCalendarMonths(period.startDate, index);
      const month = toCalendarMonth(startDate);
      return {
        date: startDate,
        axisLabel: formatDate(startDate, 'narrowMonth'),
        amountCents: calculateTotals(days.filter((day) => toCalendarMonth(day.date) === month))
          .earningsCents,
        isCurrent: month === toCalendarMonth(today),
      };
    });
  }

  return (
    <Card>
      <SpacedRow>
        <TotalsMetrics totals={totals} testIdSuffix="period-total" />
      </SpacedRow>
      {period.unit === 'year' ? (
        <AmountChart
          title={statistics.monthlyEarnings}
          bars={buildMonthBars()}
          dateStyle="month"
          height={CHART_HEIGHT}
        />
      ) : (
        <DailyEarningsChart range={period} days={days} height={CHART_HEIGHT} />
      )}
    </Card>
  );
}
