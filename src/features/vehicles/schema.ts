import { z } from 'zod/v3';

import {
  calendarDateSchema,
  createOptionalSchema,
  idSchema,
  timestampSchema,
  titleSchema,
} from '@/utils/value-schemas';

export const VEHICLE_TYPES = ['motorcycle', 'car', 'bicycle', 'other'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const MAX_ODOMETER_KM = 9_999_999;
export const DEFAULT_NOTIFY_DAYS_BEFORE = 3;
export const MAX_NOTIFY_DAYS_BEFORE = 30;
export const MAX_REPEAT_MONTHS = 120;
export const MIN_REPEAT_KM = 1_000;

export const odometerKmSchema = z.number().int().min(0).max(MAX_ODOMETER_KM);

export const vehicleSchema = z.object({
  id: idSchema,
  name: titleSchema,
  type: z.enum(VEHICLE_TYPES),
  odometerKm: odometerKmSchema,
  createdAt: timestampSchema,
});

export const reminderSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  title: titleSchema,
  dueDate: createOptionalSchema(calendarDateSchema),
  dueOdometerKm: createOptionalSchema(odometerKmSchema),
  notifyDaysBefore: z.number().int().min(0).max(MAX_NOTIFY_DAYS_BEFORE),
  repeatMonths: createOptionalSchema(z.number().int().min(1).max(MAX_REPEAT_MONTHS)),
  repeatKm: createOptionalSchema(odometerKmSchema.min(MIN_REPEAT_KM)),
  status: z.enum(['pending', 'due', 'done']),
  notificationId: createOptionalSchema(z.string()),
  /** Set once the driver is known to have received the notification. */
  notifiedAt: createOptionalSchema(timestampSchema),
  completedAt: createOptionalSchema(timestampSchema),
});

export type Vehicle = z.output<typeof vehicleSchema>;
export type Reminder = z.output<typeof reminderSchema>;

export const NEW_REMINDER_STATE = {
  status: 'pending',
  notificationId: null,
  notifiedAt: null,
  completedAt: null,
} satisfies Partial<Reminder>;

export interface ReminderDetails extends Reminder {
  vehicleName: string;
  vehicleOdometerKm: number;
}
