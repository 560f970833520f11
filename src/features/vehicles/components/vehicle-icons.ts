import type { IconName } from '@/components/ui/Icon';
import type { ColoredIcon } from '@/components/ui/IconTile';

import type { Reminder, VehicleType } from '../schema';

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  motorcycle: 'motorcycle',
  car: 'car-sport',
  bicycle: 'bicycle',
  other: 'bus',
};

export function getReminderIcon({ status, dueDate }: Reminder): ColoredIcon {
  if (status === 'due') return { icon: 'alert-circle', color: 'warning' };
  return { icon: dueDate === null ? 'construct' : 'calendar', color: 'accent' };
}
