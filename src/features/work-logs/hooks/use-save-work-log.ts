import { useVehicleTransaction } from '@/features/vehicles/hooks/use-vehicle-transaction';
import { raiseOdometer } from '@/features/vehicles/vehicle-repository';
import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import type { CalendarDate } from '@/utils/dates';

import { upsertWorkLog } from '../repository';
import type { WorkLogFormValues } from './use-work-log-form';

export function useSaveWorkLog(date: CalendarDate): (values: WorkLogFormValues) => Promise<void> {
  const { workLogs } = useMessages();
  const { showToast } = useFeedback();
  const runVehicleTransaction = useVehicleTransaction();

  return async ({ durationMinutes, distanceKm, vehicleId, odometerKm }) => {
    await runVehicleTransaction(async (connection) => {
      await upsertWorkLog(connection, { date, durationMinutes, distanceKm });
      if (vehicleId !== null && odometerKm !== null)
        await raiseOdometer(connection, vehicleId, odometerKm);
    });
    showToast({ message: workLogs.saved });
  };
}
