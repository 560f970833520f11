import type { Notifier } from '@/services/notifier';
import { createEventEmitter } from '@/utils/event-emitter';

export class FakeNotifier implements Notifier {
  /** What the driver answers when `requestPermission` prompts. */
  promptResult = 'granted';
  promptCount = 0;
  channelName = null;
  scheduled = [];
  /** Every delivery so far, including notifications that are no longer displayed. */
  delivered = [];
  displayed = [];

  private launchTap = null;
  private readonly deliveries = createEventEmitter();
  private readonly taps = createEventEmitter();

  constructor(
    private readonly clock,
    public permission,
  ) {}

  /** Moves the fake clock, and delivers the notifications whose time has passed. */
  advanceClockTo(timestamp) {
    this.clock.setNow(timestamp);
    this.deliverDueNotifications();
  }

  tapNotification({ data }) {
    this.taps.emit(data);
  }

  /** Simulates a tap while the app is closed: the next subscriber receives it. */
  setLaunchTap({ data }) {
    this.launchTap = data;
  }

  async setChannelName(name) {
    this.channelName = name;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptResult;
    return this.permission;
  }

  async schedule(id, fireAt, title, body, data) {
    const notificationId = `notification-${id}`;
    await this.cancel(notificationId);
    this.scheduled.push({ notificationId, fireAt, title, body, data });
    this.deliverDueNotifications();
    return notificationId;
  }

  async cancel(notificationId) {
    this.scheduled = this.scheduled.filter((item) => item.notificationId !== notificationId);
    this.displayed = this.displayed.filter((item) => item.notificationId !== notificationId);
  }

  async cancelAll() {
    this.scheduled = [];
  }

  subscribeToDeliveries(listener) {
    return this.deliveries.subscribe(listener);
  }

  subscribeToTaps(listener) {
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return this.taps.subscribe(listener);
  }

  private deliverDueNotifications() {
    const dueItems = this.scheduled.filter((item) => item.fireAt <= this.clock.getNow());
    this.scheduled = this.scheduled.filter((item) => !dueItems.includes(item));
    this.delivered.push(...dueItems);
    this.displayed.push(...dueItems);
    dueItems.forEach((item) => this.deliveries.emit(item.data));
  }
}
