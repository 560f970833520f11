import type { RecordSet } from '@/features/backup/record-set';
import { NEW_REMINDER_STATE } from '@/features/vehicles/schema';
import { addCalendarDays, type CalendarDate } from '@/utils/dates';

export const SAMPLE_VEHICLE_ID = 'sample-vehicle';

const SERVICES = [
  { serviceType: 'Brake pads', daysAgo: 113, odometerKm: 7_400, costCents: 5_500, workshop: null },
  { serviceType: 'Rear tire', daysAgo: 75, odometerKm: 9_850, costCents: 13_200, workshop: null },
  {
    serviceType: 'Oil and filter',
    daysAgo: 36,
    odometerKm: 12_000,
    costCents: 8_000,
    workshop: null,
  },
  {
    serviceType: 'Chain and sprockets',
    daysAgo: 3,
    odometerKm: 14_600,
    costCents: 14_500,
    workshop: 'Moto Center',
  },
];

export function generateSampleVehicle(
  today: CalendarDate,
): Pick<RecordSet, 'vehicles' | 'serviceRecords' | 'reminders'> {
  const vehicleId = SAMPLE_VEHICLE_ID;
  const createdAt = `${addCalendarDays(today, -113)}T12:00:00.000Z`;
  const reminder = {
    ...NEW_REMINDER_STATE,
    vehicleId,
    dueDate: null,
    dueOdometerKm: null,
    notifyDaysBefore: 3,
    repeatMonths: null,
    repeatKm: null,
  };

  return {
    vehicles: [
      { id: vehicleId, name: 'Honda CG 160', type: 'motorcycle', odometerKm: 14_600, createdAt },
    ],
    serviceRecords: SERVICES.map(({ daysAgo, ...service }) => ({
      ...service,
      id: service.serviceType,
      vehicleId,
      date: addCalendarDays(today, -daysAgo),
      note: null,
      expenseId: null,
    })),
    reminders: [
      {
        ...reminder,
        id: 'oil',
        title: 'Oil change',
        status: 'due',
        dueOdometerKm: 15_000,
        repeatKm: 3_000,
      },
      {
        ...reminder,
        id: 'insurance',
        title: 'Insurance renewal',
        dueDate: addCalendarDays(today, 50),
        repeatMonths: 12,
      },
      {
        ...reminder,
        id: 'brakes',
        title: 'Brake check',
        status: 'done',
        dueOdometerKm: 7_500,
        completedAt: createdAt,
      },
    ],
  };
}
