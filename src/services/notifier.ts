import type { Unsubscribe } from '@/utils/event-emitter';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationData {
  reminderId: string;
  vehicleId: string;
}

type NotificationListener = (data: NotificationData) => void;

/** Local notifications. */
export interface Notifier {
  /** Names the Android notification channel. Call it before requesting the permission. */
  setChannelName(name: string): Promise<void>;
  /** Never shows a prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /**
   * Replaces the notification with the same `id`, and resolves to its notification id.
   * A `fireAt` that is not in the future delivers immediately.
   */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    data: NotificationData,
  ): Promise<string>;
  /** Also removes the notification when it is already displayed. */
  cancel(notificationId: string): Promise<void>;
  /** Leaves displayed notifications in place. */
  cancelAll(): Promise<void>;
  /** Reports deliveries while the app is in the foreground. */
  subscribeToDeliveries(listener: NotificationListener): Unsubscribe;
  /** Reports the tap that launched the app, if any, before it returns. */
  subscribeToTaps(listener: NotificationListener): Unsubscribe;
}
