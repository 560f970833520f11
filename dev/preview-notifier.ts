import type { NotificationData, NotificationPermission, Notifier } from '@/services/notifier';
import { createEventEmitter } from '@/utils/event-emitter';

const POLL_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 10_000;
const PERMISSION_REQUESTED_KEY = 'preview.permissionRequested';

interface PreviewNotification {
  fireAt: Date;
  title: string;
  body: string;
  data: NotificationData;
}

/** Delivers each notification as a tappable banner. Polling lets a moved clock take effect. */
export function createPreviewNotifier(isDenied: boolean): Notifier {
  const scheduled = new Map<string, PreviewNotification>();
  const deliveries = createEventEmitter<NotificationData>();
  const taps = createEventEmitter<NotificationData>();

  function showBanner(notificationId: string, { title, body, data }: PreviewNotification): void {
    const banner = document.createElement('button');
    banner.id = notificationId;
    banner.className = 'notification';
    banner.textContent = `${title}\n${body}`;
    banner.onclick = () => {
      banner.remove();
      taps.emit(data);
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  function deliverDueNotifications(): void {
    for (const [notificationId, notification] of scheduled) {
      if (notification.fireAt > new Date()) continue;
      scheduled.delete(notificationId);
      showBanner(notificationId, notification);
      deliveries.emit(notification.data);
    }
  }

  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

  return {
    // Channels exist only on Android.
    async setChannelName() {},
    async getPermission(): Promise<NotificationPermission> {
      if (isDenied) return 'denied';
      return localStorage.getItem(PERMISSION_REQUESTED_KEY) ? 'granted' : 'undetermined';
    },
    async requestPermission() {
      localStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return isDenied ? 'denied' : 'granted';
    },
    async schedule(id, fireAt, title, body, data) {
      scheduled.set(id, { fireAt, title, body, data });
      deliverDueNotifications();
      return id;
    },
    async cancel(notificationId) {
      scheduled.delete(notificationId);
      document.getElementById(notificationId)?.remove();
    },
    cancelAll: async () => scheduled.clear(),
    subscribeToDeliveries: deliveries.subscribe,
    subscribeToTaps: taps.subscribe,
  };
}
