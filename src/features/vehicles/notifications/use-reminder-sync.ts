import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/SettingsProvider';
import { useClockDate } from '@/providers/TodayProvider';
import type { NotificationData } from '@/services/notifier';
import { runBestEffort } from '@/utils/run-best-effort';

import { updateReminderStatuses } from '../reminder-repository';
import { findVehicle } from '../vehicle-repository';
import {
  deliverMissedNotifications,
  markReminderNotified,
  scheduleFutureNotifications,
} from './notification-steps';
import { useNotifications } from './NotificationsProvider';

/** Keeps statuses and notifications current, and handles taps. The navigator must be ready. */
export function useReminderSync(): void {
  const navigation = useNavigation();
  const database = useDatabase();
  const { clock, notifier, subscribeToForeground } = useServices();
  const { channelName } = useMessages().reminders;
  const { locale } = useSettings();
  const { enqueueStep } = useNotifications();
  const clockDate = useClockDate();

  const handleDelivery = useEffectEvent(({ reminderId }: NotificationData) => {
    // The write starts at once, because Android can report the foreground before the tap.
    void runBestEffort(
      'set notifiedAt',
      markReminderNotified(database, reminderId, clock.getNow()),
    );
  });

  const handleTap = useEffectEvent((data: NotificationData) => {
    handleDelivery(data);
    enqueueStep(async () => {
      const vehicle = await database.runQuery((connection) =>
        findVehicle(connection, data.vehicleId),
      );
      navigation.navigate(
        'VehicleTab',
        vehicle
          ? { screen: 'VehicleDetail', params: { vehicleId: vehicle.id }, initial: false }
          : { screen: 'VehicleList', pop: true },
      );
    });
  });

  const handleDateChange = useEffectEvent(() => {
    enqueueStep(() =>
      database.runTransaction((connection) => updateReminderStatuses(connection, clockDate)),
    );
  });

  const handleLocaleChange = useEffectEvent(() => {
    enqueueStep(() => notifier.setChannelName(channelName));
    enqueueStep(scheduleFutureNotifications);
  });

  const handleStart = useEffectEvent(() => enqueueStep(deliverMissedNotifications));

  const handleForeground = useEffectEvent(() => {
    enqueueStep(scheduleFutureNotifications);
    enqueueStep(deliverMissedNotifications);
  });

  // All run at start, in order: a launching tap is recorded before its notification could count as missed.
  useEffect(() => notifier.subscribeToTaps(handleTap), [notifier]);
  useEffect(() => notifier.subscribeToDeliveries(handleDelivery), [notifier]);
  useEffect(() => handleDateChange(), [clockDate]);
  useEffect(() => handleLocaleChange(), [locale]);
  useEffect(() => handleStart(), []);
  useEffect(() => subscribeToForeground(handleForeground), [subscribeToForeground]);
}
