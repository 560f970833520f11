import { screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/utils/dates';
import { buildReminder, buildVehicle } from '@test/builders';
import { advanceTime, fillField, flushUpdates, pressButton, runAndFlush } from '@test/interactions';
import { launchApp, renderApp, restartApp, resumeApp } from '@test/render-app';
import { addDateReminder, openVehicleDetail } from '@test/vehicle-screens';

const AFTER_NOTIFICATION_TIME = '2027-02-07T10:00:00';

function renderWithReminders(reminders = [buildReminder()], options = {}) {
  return renderApp({ records: { vehicles: [buildVehicle()], reminders }, ...options });
}

it('schedules exactly one notification per future reminder after the system lost its schedule', async () => {
  const device = await renderWithReminders([
    buildReminder(),
    buildReminder({ id: 'tires' }),
    buildReminder({ id: 'done', status: 'done' }),
  ]);
  await device.notifier.cancelAll();

  await restartApp(device);

  expect(device.notifier.scheduled).toHaveLength(2);
});

it('schedules only the earliest 60 notifications', async () => {
  const reminders = Array.from({ length: 62 }, (_, index) =>
    buildReminder({ id: `${index}`, dueDate: addCalendarDays('2027-06-01', -index) }),
  );

  const { notifier } = await renderWithReminders(reminders);

  expect(notifier.scheduled).toHaveLength(60);
  expect(notifier.scheduled.at(-1).fireAt).toEqual(new Date('2027-05-27T09:00:00'));
});

it('makes a reminder due at midnight, whatever hour the working day ends', async () => {
  const device = await renderWithReminders([buildReminder({ dueDate: '2027-01-24' })], {
    settings: { dayEndHour: 4 },
  });

  device.clock.setNow('2027-01-24T00:00:01');
  await advanceTime(1_000);
  await flushUpdates();

  expect(device.listRows('reminders')).toMatchObject([{ status: 'due' }]);
});

describe('a notification time that had passed when the reminder was saved', () => {
  let device;

  beforeEach(async () => {
    device = await openVehicleDetail();
    await addDateReminder('2027-01-24');
  });

  it('does not fire on saving', () => {
    expect(device.notifier.delivered).toEqual([]);
  });

  it('fires on the next app open', async () => {
    await resumeApp(device);

    expect(device.notifier.delivered).toHaveLength(1);
  });
});

describe('a notification that fired while the app was closed', () => {
  let device;

  beforeEach(async () => {
    device = await renderWithReminders();
    screen.unmount();
    device.notifier.advanceClockTo(AFTER_NOTIFICATION_TIME);
  });

  it('fires once more when it was not tapped', async () => {
    await launchApp(device);
    await restartApp(device);

    expect(device.notifier.delivered).toHaveLength(2);
  });

  it('does not fire again when its tap launched the app', async () => {
    device.notifier.setLaunchTap(device.notifier.delivered[0]);

    await launchApp(device);
    await restartApp(device);

    expect(device.notifier.delivered).toHaveLength(1);
  });

  it('opens the vehicle detail when its tap launches the app', async () => {
    device.notifier.setLaunchTap(device.notifier.delivered[0]);

    await launchApp(device);

    expect(screen.getByRole('heading', { name: 'Honda CG 160' })).toBeVisible();
  });
});

describe('a notification that was delivered while the app was open', () => {
  let device;

  beforeEach(async () => {
    device = await openVehicleDetail({ reminders: [buildReminder()] });
    await runAndFlush(() => device.notifier.advanceClockTo(AFTER_NOTIFICATION_TIME));
  });

  it('does not fire on three more opens', async () => {
    await resumeApp(device);
    await restartApp(device);
    await resumeApp(device);

    expect(device.notifier.delivered).toHaveLength(1);
  });

  it('does not fire after an edit of the title', async () => {
    await pressButton('Oil change');
    await fillField('Title', 'Oil and filter');
    await pressButton('Save');

    await resumeApp(device);

    expect(device.notifier.delivered).toHaveLength(1);
  });

  it('is scheduled again for a new notification time', async () => {
    await pressButton('Oil change');
    await fillField('Notify days before', '1');
    await pressButton('Save');

    expect(device.notifier.scheduled).toMatchObject([{ fireAt: new Date('2027-02-09T09:00:00') }]);
  });

  it('is dismissed by Mark done', async () => {
    await pressButton('Mark done: Oil change');

    expect(device.notifier.displayed).toEqual([]);
  });
});

it('opens the vehicle list for a notification whose vehicle was deleted', async () => {
  const { notifier } = await renderApp();

  await runAndFlush(() =>
    notifier.tapNotification({ data: { reminderId: 'oil', vehicleId: 'deleted' } }),
  );

  expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeVisible();
});
