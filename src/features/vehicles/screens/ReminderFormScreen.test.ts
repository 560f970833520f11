import { screen } from '@testing-library/react-native';

import { buildReminder } from '@test/builders';
import { fillField, pressButton } from '@test/interactions';
import { resumeApp } from '@test/render-app';
import { addDateReminder, openVehicleDetail } from '@test/vehicle-screens';

const BANNER_TEXT = 'Notifications off: reminders show only in the app';

it('requires a due date or a due odometer', async () => {
  await openVehicleDetail();

  await pressButton('Add reminder');
  await pressButton('Oil change');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Set a due date or a due odometer.');
});

it.each([
  ['Title', ' ', 'Enter a title, or tap one below.'],
  ['Notify days before', '31', 'Enter at most 30.'],
  ['Repeat by distance', '999', 'Enter at least 1,000.'],
  ['Repeat by months', '0', 'Enter at least 1.'],
])('rejects %s set to %j', async (label, text, expectedError) => {
  await openVehicleDetail({ reminders: [buildReminder()] });
  await pressButton('Oil change');

  await fillField(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it.each([
  ['10500', 'due'],
  ['10501', 'pending'],
])('at 10,000 km, saves a due odometer of %s as %s', async (dueOdometer, expectedStatus) => {
  const device = await openVehicleDetail({ reminders: [buildReminder()] });
  await pressButton('Oil change');

  await fillField('Due odometer', dueOdometer);
  await pressButton('Save');

  expect(device.listRows('reminders')).toMatchObject([{ status: expectedStatus }]);
});

it('keeps the minimum repeat distance through an edit in miles', async () => {
  const device = await openVehicleDetail(
    { reminders: [buildReminder({ repeatKm: 1_000 })] },
    { settings: { distanceUnit: 'mi' } },
  );
  await pressButton('Oil change');

  await fillField('Title', 'Chain');
  await pressButton('Save');

  expect(device.listRows('reminders')).toMatchObject([{ title: 'Chain', repeatKm: 1_000 }]);
});

it('cancels the notification of a deleted reminder', async () => {
  const { notifier } = await openVehicleDetail({ reminders: [buildReminder()] });
  await pressButton('Oil change');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(notifier.scheduled).toEqual([]);
});

it('saves the reminder without a notification id when scheduling fails', async () => {
  const device = await openVehicleDetail();
  jest.spyOn(device.notifier, 'schedule').mockRejectedValue(new Error('Injected schedule failure'));

  await addDateReminder('2027-03-01');

  expect(device.listRows('reminders')).toMatchObject([
    { title: 'Insurance', notificationId: null },
  ]);
});

it('prompts for the permission only on the first save', async () => {
  const { notifier } = await openVehicleDetail({}, { permission: 'undetermined' });

  await addDateReminder('2027-03-01');
  await addDateReminder('2027-04-01');

  expect(notifier.promptCount).toBe(1);
});

it('schedules the first reminder once the permission is granted', async () => {
  const { notifier } = await openVehicleDetail({}, { permission: 'undetermined' });

  await addDateReminder('2027-03-01');

  expect(notifier.scheduled).toHaveLength(1);
});

describe('when the driver denies the permission', () => {
  let device;

  beforeEach(async () => {
    device = await openVehicleDetail({}, { permission: 'undetermined' });
    device.notifier.promptResult = 'denied';
    await addDateReminder('2027-03-01');
  });

  it('saves the reminder', () => {
    expect(device.listRows('reminders')).toHaveLength(1);
  });

  it('shows the banner', () => {
    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('also shows the banner on the vehicle list', async () => {
    await pressButton('Back');

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('links to the system settings', async () => {
    await pressButton('Open settings');

    expect(device.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  describe('and later grants it in the system settings', () => {
    beforeEach(async () => {
      device.notifier.permission = 'granted';
      await resumeApp(device);
    });

    it('hides the banner', () => {
      expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    });

    it('schedules the notification', () => {
      expect(device.notifier.scheduled).toHaveLength(1);
    });
  });
});
