import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '../key-value-storage';
import type { NotificationData, Notifier } from '../notifier';

const CHANNEL_ID = 'service-reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

// Android discards a DATE trigger that is in the past on arrival, and iOS rejects it.
const MIN_TRIGGER_DELAY_MS = 5_000;

function getNotificationData(notification: Notifications.Notification): NotificationData {
  const { data } = notification.request.content;
  return { reminderId: String(data?.reminderId), vehicleId: String(data?.vehicleId) };
}

function createTrigger(fireAt: Date): Notifications.NotificationTriggerInput {
  if (fireAt.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: fireAt,
    channelId: CHANNEL_ID,
  };
}

/** Creating the notifier does not use expo-notifications, so that library loads after Home shows. */
export function createDeviceNotifier(storage: KeyValueStorage): Notifier {
  return {
    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      // Android 13 reports the same status before the first prompt and after one refusal.
      const wasRefusedOnce =
        Platform.OS === 'android' && (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
      return canAskAgain && !wasRefusedOnce ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await Notifications.requestPermissionsAsync();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return granted ? 'granted' : 'denied';
    },

    schedule: (id, fireAt, title, body, data) =>
      Notifications.scheduleNotificationAsync({
        identifier: `reminder-${id}`,
        content: { title, body, data: { ...data }, sound: true },
        trigger: createTrigger(fireAt),
      }),

    async cancel(notificationId) {
      await Notifications.cancelScheduledNotificationAsync(notificationId);
      await Notifications.dismissNotificationAsync(notificationId);
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToDeliveries(listener) {
      // Without a handler, a notification that arrives in the foreground is invisible.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(getNotificationData(notification)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // The last response stays until it is cleared, and would be reported again.
        Notifications.clearLastNotificationResponse();
        listener(getNotificationData(response.notification));
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
