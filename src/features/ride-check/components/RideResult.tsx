import { useState, type ReactNode } from 'react';

import { AmountSheet } from '@/components/form/AmountSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { RideProfitCard } from './RideProfitCard';
import { useCustomCost } from '../hooks/use-custom-cost';
import { calculateRideProfit, type Baseline, type Ride } from '../utils/ride-profit';

interface Props {
  ride: Ride | null;
  baseline: Baseline;
}

export function RideResult({ ride, baseline }: Props): ReactNode {
  const { cost } = useMessages().rideCheck;
  const { distanceUnit, formatMoney } = useFormatters();
  const { customCostCents, setCustomCostCents } = useCustomCost();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const costCents = customCostCents ?? baseline.costCentsPerUnit;
  const costTitle = cost.title[distanceUnit];

  return (
    <>
      {costCents === null ? (
        <EmptyState
          icon="calculator"
          title={costTitle}
          message={cost.missing}
          action={{ label: cost.enter, onPress: () => setIsSheetOpen(true) }}
        />
      ) : (
        <>
          <RideProfitCard
            profit={ride && calculateRideProfit(ride, costCents)}
            averageHourlyCents={baseline.hourlyNetCents}
          />
          <ListCard>
            <LinkRow
              icon="calculator"
              title={`${costTitle}: ${formatMoney(costCents)}`}
              subtitle={customCostCents === null ? cost.fromHistory : cost.custom}
              trailingIcon="create-outline"
              onPress={() => setIsSheetOpen(true)}
            />
          </ListCard>
        </>
      )}
      {isSheetOpen && (
        <AmountSheet
          title={costTitle}
          hint={cost.hint}
          clearLabel={cost.clear}
          minimumCents={0}
          amountCents={customCostCents}
          onSave={setCustomCostCents}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
