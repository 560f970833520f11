import { formatCount } from '../../plural';

export const vehicles = {
  title: 'Vehicles',
  label: 'Vehicle',
  none: 'No vehicle',
  types: { motorcycle: 'Motorcycle', car: 'Car', bicycle: 'Bicycle', other: 'Other' },
  empty: {
    title: 'No vehicle yet',
    message: 'Add yours to keep its service history and get reminded before the next one.',
  },
  add: 'Add vehicle',
  newTitle: 'New vehicle',
  editTitle: 'Edit vehicle',
  namePlaceholder: 'Model or nickname',
  type: 'Type',
  odometer: 'Odometer',
  odometerHint: 'The reading on your dashboard. Reminders by distance follow it.',
  switchUnit: { km: 'Use kilometers', mi: 'Use miles' },
  update: 'Update',
  updateOdometer: 'Update odometer',
  implausibleReading: {
    title: 'Is this reading right?',
    message: (current: string, reading: string): string =>
      `Your odometer would jump from ${current} to ${reading}.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Fix it',
  },
  saved: 'Vehicle saved',
  deleteMessage: (serviceCount: number, reminderCount: number): string =>
    `This also deletes ${formatCount(serviceCount, 'service record', 'service records')} and ${formatCount(reminderCount, 'reminder', 'reminders')}. Your expenses stay.`,
  deleted: 'Vehicle deleted',
  goBack: 'Go back',
};
