import { screen } from '@testing-library/react-native';

import { buildEarning, buildReminder, buildVehicle, buildWorkLog, TODAY } from '@test/builders';
import { fillField, getField, openTab, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function openNewWorkLog(options) {
  const device = await renderApp(options);
  await pressButton('Log hours');
  return device;
}

it.each([
  ['7', '30'],
  ['7,5', ''],
  ['7:30', ''],
  ['7h30', ''],
  ['', '450'],
])('saves %j hours and %j minutes as 450 minutes', async (hours, minutes) => {
  const device = await openNewWorkLog();

  await fillField('Hours', hours);
  await fillField('Minutes', minutes);
  await pressButton('Save');

  expect(device.listRows('workLogs')).toEqual([
    { date: TODAY, durationMinutes: 450, distanceKm: null },
  ]);
});

it.each([
  ['', '', 'Enter your hours or your distance.'],
  ['7,30', '', 'Put the minutes in the Minutes field.'],
  ['24', '1', 'A day has at most 24 hours.'],
])('rejects %j hours and %j minutes', async (hours, minutes, expectedError) => {
  await openNewWorkLog();

  await fillField('Hours', hours);
  await fillField('Minutes', minutes);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('updates the odometer and its reminders in the same save', async () => {
  const reminders = [buildReminder({ dueOdometerKm: 10_600 })];
  const device = await openNewWorkLog({ records: { vehicles: [buildVehicle()], reminders } });

  await fillField('Distance', '120');
  await fillField('Odometer now (optional)', '10120');
  await pressButton('Save');

  expect(device.listRows('vehicles')).toMatchObject([{ odometerKm: 10_120 }]);
  expect(device.listRows('reminders')).toMatchObject([{ status: 'due' }]);
});

it('reads a distance in miles back unchanged', async () => {
  await openNewWorkLog({ settings: { distanceUnit: 'mi' } });
  await fillField('Distance', '87.3');
  await pressButton('Save');

  await pressButton('87 mi');

  expect(getField('Distance')).toHaveDisplayValue('87.3');
});

it('edits the one record of a day from its header in Entries', async () => {
  const date = '2027-01-22';
  const device = await renderApp({
    records: {
      earnings: [buildEarning({ date })],
      workLogs: [buildWorkLog({ date, durationMinutes: 60 })],
    },
  });
  await openTab('Entries');

  await pressButton('Yesterday: 1 h');
  await fillField('Hours', '2');
  await pressButton('Save');

  expect(device.listRows('workLogs')).toMatchObject([{ date, durationMinutes: 120 }]);
});

it('lists a day that has a record but no entries', async () => {
  await renderApp({
    records: { workLogs: [buildWorkLog({ date: '2027-01-22', durationMinutes: 60 })] },
  });

  await openTab('Entries');

  expect(screen.getByRole('button', { name: 'Yesterday: 1 h' })).toBeVisible();
});

it('deletes a record after a confirmation', async () => {
  const device = await renderApp({
    records: { workLogs: [buildWorkLog({ durationMinutes: 90 })] },
  });

  await pressButton('1 h 30 min');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(device.listRows('workLogs')).toEqual([]);
});
