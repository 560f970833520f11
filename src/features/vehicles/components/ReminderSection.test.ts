import { screen } from '@testing-library/react-native';

import { buildReminder, buildVehicle } from '@test/builders';
import { fillField, getField, pressButton } from '@test/interactions';
import { openVehicleDetail } from '@test/vehicle-screens';

describe('Mark done', () => {
  let device;

  beforeEach(async () => {
    device = await openVehicleDetail({ reminders: [buildReminder()] });
    await pressButton('Mark done: Oil change');
  });

  it('completes a pending reminder', () => {
    expect(device.listRows('reminders')).toMatchObject([
      { status: 'done', completedAt: '2027-01-23T17:00:00.000Z' },
    ]);
  });

  it('cancels the notification', () => {
    expect(device.notifier.scheduled).toEqual([]);
  });

  it('offers the service form, prefilled', async () => {
    await pressButton('Log this service');

    expect(getField('Service type')).toHaveDisplayValue('Oil change');
    expect(getField('Odometer')).toHaveDisplayValue('10000');
  });

  it('is reverted by Reopen', async () => {
    await pressButton('Not now');
    await pressButton('Done (1)');

    await pressButton('Reopen: Oil change');

    expect(device.listRows('reminders')).toMatchObject([
      { status: 'pending', completedAt: null, notificationId: 'notification-oil' },
    ]);
  });

  it('keeps the reminder viewable under Done', async () => {
    await pressButton('Not now');

    await pressButton('Done (1)');

    expect(screen.getByText('Done on Jan 23')).toBeVisible();
  });
});

it('repeats by distance from the odometer that the driver enters', async () => {
  const device = await openVehicleDetail({
    vehicles: [buildVehicle({ odometerKm: 24_800 })],
    reminders: [buildReminder({ dueDate: null, dueOdometerKm: 25_000, repeatKm: 4_000 })],
  });

  await pressButton('Mark done: Oil change');
  await fillField('Odometer', '30,468');
  await pressButton('Mark done');

  expect(device.listRows('reminders')).toMatchObject([
    { status: 'done' },
    { status: 'pending', dueOdometerKm: 34_468, repeatKm: 4_000 },
  ]);
});

it('schedules the notification of a reminder that repeats by months', async () => {
  const { notifier } = await openVehicleDetail({
    reminders: [buildReminder({ repeatMonths: 12 })],
  });

  await pressButton('Mark done: Oil change');

  expect(notifier.scheduled).toMatchObject([{ fireAt: new Date('2028-02-07T09:00:00') }]);
});
