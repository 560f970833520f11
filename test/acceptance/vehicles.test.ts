import { screen } from '@testing-library/react-native';

import { buildReminder, buildVehicle } from '@test/builders';
import { openTab, pressButton, runAndFlush } from '@test/interactions';
import { addDateReminder, fillNewService, openVehicleDetail } from '@test/vehicle-screens';

it('a service record raises the odometer and the lifetime cost', async () => {
  await openVehicleDetail();

  await fillNewService({ odometer: '12,300', cost: '80.00' });
  await pressButton('Save');

  expect(screen.getByTestId('odometer')).toHaveTextContent('12,300');
  expect(screen.getByTestId('lifetime-cost')).toHaveTextContent('$80.00');
});

it('an odometer reminder becomes due and appears on Home', async () => {
  const device = await openVehicleDetail({
    vehicles: [buildVehicle({ odometerKm: 12_300 })],
    reminders: [buildReminder({ dueDate: null, dueOdometerKm: 15_000 })],
  });

  await fillNewService({ odometer: '14600' });
  await pressButton('Save');
  await openTab('Home');

  expect(device.listRows('reminders')).toMatchObject([{ status: 'due' }]);
  expect(screen.getByTestId('next-reminder')).toHaveTextContent(/Oil change.*400 km left.*Due/);
});

describe('a date reminder', () => {
  let notifier;

  beforeEach(async () => {
    ({ notifier } = await openVehicleDetail({}, { now: '2027-01-23T08:00:00' }));
    await addDateReminder('2027-01-26');
    await pressButton('Back');
    await openTab('Home');
    await runAndFlush(() => notifier.advanceClockTo('2027-01-23T09:01:00'));
  });

  it('delivers a notification at 09:00, three days before', () => {
    expect(notifier.delivered).toMatchObject([
      {
        title: 'Insurance',
        body: 'Honda CG 160 · Due on Tue, Jan 26',
        fireAt: new Date('2027-01-23T09:00:00'),
      },
    ]);
  });

  it('opens the vehicle detail when the notification is tapped', async () => {
    await runAndFlush(() => notifier.tapNotification(notifier.delivered[0]));

    expect(screen.getByRole('heading', { name: 'Honda CG 160' })).toBeVisible();
  });
});
