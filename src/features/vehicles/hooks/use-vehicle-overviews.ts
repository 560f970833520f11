import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useClockDate } from '@/providers/TodayProvider';

import { listOpenReminders } from '../reminder-repository';
import type { ReminderDetails, Vehicle } from '../schema';
import { sortByUrgency } from '../utils/reminder-urgency';
import { listVehicles } from '../vehicle-repository';

export interface VehicleOverview {
  vehicle: Vehicle;
  nextReminder: ReminderDetails | undefined;
}

export function useVehicleOverviews(): UseQueryResult<VehicleOverview[]> {
  const clockDate = useClockDate();
  return useDatabaseQuery(['vehicleOverviews', clockDate], async (connection) => {
    const vehicles = await listVehicles(connection);
    const reminders = sortByUrgency(await listOpenReminders(connection), clockDate);
    return vehicles.map((vehicle) => ({
      vehicle,
      nextReminder: reminders.find((reminder) => reminder.vehicleId === vehicle.id),
    }));
  });
}
