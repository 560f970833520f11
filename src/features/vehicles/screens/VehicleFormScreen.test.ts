import { screen } from '@testing-library/react-native';

import { buildExpense, buildReminder, buildServiceRecord } from '@test/builders';
import { fillField, openTab, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { openVehicleDetail } from '@test/vehicle-screens';

it('opens the detail of an added vehicle', async () => {
  await renderApp();
  await openTab('Vehicle');

  await pressButton('Add vehicle');
  await fillField('Name', 'Corolla');
  await selectOption('Car');
  await fillField('Odometer', '84000');
  await pressButton('Save');

  expect(screen.getByText('Car · Odometer')).toBeVisible();
  expect(screen.getByTestId('odometer')).toHaveTextContent('84,000');
});

it('reads a first odometer in miles after Use miles', async () => {
  const device = await renderApp();
  await openTab('Vehicle');

  await pressButton('Add vehicle');
  await fillField('Name', 'Corolla');
  await fillField('Odometer', '10,000');
  await pressButton('Use miles');
  await pressButton('Save');

  expect(device.listRows('vehicles')).toMatchObject([{ odometerKm: 16_093 }]);
});

it('keeps the service records of a renamed vehicle', async () => {
  await openVehicleDetail({ serviceRecords: [buildServiceRecord({ costCents: 8_000 })] });

  await pressButton('Edit vehicle');
  await fillField('Name', 'Titan');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Titan' })).toBeVisible();
  expect(screen.getByTestId('lifetime-cost')).toHaveTextContent('$80.00');
});

describe('deleting a vehicle', () => {
  let device;

  beforeEach(async () => {
    device = await openVehicleDetail({
      serviceRecords: [buildServiceRecord(), buildServiceRecord()],
      reminders: [buildReminder()],
      expenses: [buildExpense({ vehicleId: 'honda' })],
    });
    await pressButton('Edit vehicle');
    await pressButton('Delete');
  });

  it('shows the counts in the confirmation', () => {
    expect(
      screen.getByText('This also deletes 2 service records and 1 reminder. Your expenses stay.'),
    ).toBeVisible();
  });

  it.each(['vehicles', 'serviceRecords', 'reminders'])('empties %s', async (table) => {
    await pressButton('Delete');

    expect(device.listRows(table)).toEqual([]);
  });

  it('keeps its expenses, without a vehicle', async () => {
    await pressButton('Delete');

    expect(device.listRows('expenses')).toMatchObject([{ vehicleId: null }]);
  });

  it('cancels its notifications', async () => {
    await pressButton('Delete');

    expect(device.notifier.scheduled).toEqual([]);
  });
});
