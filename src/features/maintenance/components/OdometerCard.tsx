import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Metric } from '@/components/ui/Metric';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { OdometerSheet } from '@/features/vehicles/components/OdometerSheet';
import { useSaveVehicle } from '@/features/vehicles/hooks/use-save-vehicle';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { joinDetails } from '@/utils/text';

import type { VehicleDetail } from '../hooks/use-vehicle-detail';

export function OdometerCard({
  vehicle,
  serviceRecords,
  lifetimeCostCents,
}: VehicleDetail): ReactNode {
  const { maintenance, vehicles } = useMessages();
  const { distanceUnit, formatDistanceValue, formatMoney, formatNumber } = useFormatters();
  const saveVehicle = useSaveVehicle(vehicle);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SummaryCard
        label={joinDetails(vehicles.types[vehicle.type], vehicles.odometer)}
        value={formatDistanceValue(vehicle.odometerKm)}
        valueTestId="odometer"
        unit={distanceUnit}
        action={
          <Button
            variant="secondary"
            size="small"
            label={vehicles.update}
            aria-label={vehicles.updateOdometer}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        metrics={
          <>
            <Metric
              label={maintenance.lifetimeCost}
              value={formatMoney(lifetimeCostCents)}
              testID="lifetime-cost"
            />
            <Metric label={maintenance.serviceCount} value={formatNumber(serviceRecords.length)} />
          </>
        }
      />
      {isSheetOpen && (
        <OdometerSheet
          title={vehicles.updateOdometer}
          hint={vehicles.odometerHint}
          currentKm={vehicle.odometerKm}
          onSave={(odometerKm) => saveVehicle({ ...vehicle, odometerKm })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
