import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FakeStorage } from '@test/fakes/storage';

import { createDeviceNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW_MS = Date.parse('2027-01-23T12:00:00Z');
const DATA = { reminderId: 'oil', vehicleId: 'honda' };

let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  notifier = createDeviceNotifier(new FakeStorage());
});

it('shows notifications that arrive in the foreground', async () => {
  notifier.subscribeToDeliveries(jest.fn());
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('schedules a typed DATE trigger under an identifier derived from the id', async () => {
  const fireAt = new Date(NOW_MS + 5_000);

  await notifier.schedule('oil', fireAt, 'Oil change', 'Due soon', DATA);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-oil',
    content: { title: 'Oil change', body: 'Due soon', data: DATA, sound: true },
    trigger: { type: 'date', date: fireAt, channelId: 'service-reminders' },
  });
});

it.each([-60_000, 0, 4_999])('delivers immediately when fireAt is %i ms away', async (delayMs) => {
  await notifier.schedule('oil', new Date(NOW_MS + delayMs), 'Oil change', 'Due soon', DATA);

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ channelId: 'service-reminders' });
});

it('cancels both the pending and the displayed notification', async () => {
  await notifier.cancel('reminder-oil');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-oil');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder-oil');
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s without a prompt', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getPermission()).toBe(expectedPermission);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('consumes the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: DATA } } },
  });
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(DATA);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('creates the named channel', async () => {
    await notifier.setChannelName('Service reminders');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('service-reminders', {
      name: 'Service reminders',
      importance: 6,
    });
  });

  it('reads the permission as denied after one refusal', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    await notifier.requestPermission();

    expect(await notifier.getPermission()).toBe('denied');
  });
});
