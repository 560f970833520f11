import type { ReactNode } from 'react';

import { Metric } from '@/components/ui/Metric';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import type { Totals } from '../utils/totals';

// The widths that decide whether an amount and its icon tile fit in half of a card.
const TILE_WIDTH_PX = 52;
const MEAN_GLYPH_WIDTH_PX = 11.5;

interface Props {
  totals: Totals;
  testIdSuffix: string;
}

export function TotalsMetrics({ totals, testIdSuffix }: Props): ReactNode {
  const { filters } = useMessages().entries;
  const { formatMoney } = useFormatters();
  const { cardContentWidth } = useLayout();

  const earnings = formatMoney(totals.earningsCents);
  const expenses = formatMoney(totals.expensesCents);
  const hasTiles =
    TILE_WIDTH_PX + Math.max(earnings.length, expenses.length) * MEAN_GLYPH_WIDTH_PX <=
    cardContentWidth / 2;

  return (
    <>
      <Metric
        label={filters.earning}
        value={earnings}
        tile={hasTiles && { icon: 'arrow-down', color: 'positive' }}
        testID={`earnings-${testIdSuffix}`}
      />
      <Metric
        label={filters.expense}
        value={expenses}
        tile={hasTiles && { icon: 'arrow-up', color: 'negative' }}
        testID={`expenses-${testIdSuffix}`}
      />
    </>
  );
}
