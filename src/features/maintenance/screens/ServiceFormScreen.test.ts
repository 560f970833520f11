import { screen } from '@testing-library/react-native';

import { buildCategory, buildExpense, buildServiceRecord } from '@test/builders';
import {
  fillField,
  getField,
  openTab,
  pressButton,
  pressElement,
  selectOption,
} from '@test/interactions';
import { fillNewService, openVehicleDetail } from '@test/vehicle-screens';

async function saveServiceAsExpense(cost = '80') {
  await fillNewService({ cost });
  await pressElement(getField('Also add to expenses'));
  await pressButton('Save');
}

it('keeps the odometer when a service has a lower reading', async () => {
  await openVehicleDetail();

  await fillNewService({ odometer: '7000' });
  await pressButton('Save');

  expect(screen.getByTestId('odometer')).toHaveTextContent('10,000');
});

it('adds no expense by default', async () => {
  const device = await openVehicleDetail();

  await fillNewService({ cost: '80' });
  await pressButton('Save');

  expect(device.listRows('expenses')).toEqual([]);
});

describe('Also add to expenses', () => {
  it('writes one Maintenance expense', async () => {
    const device = await openVehicleDetail();

    await saveServiceAsExpense();

    const [{ expenseId }] = device.listRows('serviceRecords');
    expect(device.listRows('expenses')).toMatchObject([
      { id: expenseId, amountCents: 8_000, categoryId: 'maintenance', vehicleId: 'honda' },
    ]);
  });

  it('writes no expense for a free service', async () => {
    const device = await openVehicleDetail();

    await saveServiceAsExpense('0');

    expect(device.listRows('serviceRecords')).toMatchObject([{ costCents: 0, expenseId: null }]);
    expect(device.listRows('expenses')).toEqual([]);
  });

  it('rolls back the expense when the service record fails', async () => {
    const device = await openVehicleDetail();
    device.connection.failNextStatement(/INTO serviceRecords/);

    await saveServiceAsExpense();

    expect(device.listRows('expenses')).toEqual([]);
  });

  it('recreates a deleted Maintenance category', async () => {
    const device = await openVehicleDetail({ categories: [buildCategory()] });

    await saveServiceAsExpense();

    expect(device.listRows('categories')).toMatchObject([
      { name: 'Tolls' },
      { name: 'Maintenance' },
    ]);
  });

  it('is remembered for the next service', async () => {
    await openVehicleDetail();
    await saveServiceAsExpense();

    await pressButton('Add service');

    expect(getField('Also add to expenses')).toBeChecked();
  });
});

describe('a service with a linked expense', () => {
  let device;

  beforeEach(async () => {
    device = await openVehicleDetail({
      expenses: [buildExpense({ id: 'linked', amountCents: 8_000, categoryId: 'maintenance' })],
      serviceRecords: [buildServiceRecord({ costCents: 8_000, expenseId: 'linked' })],
    });
  });

  it('copies a new cost and date to the expense', async () => {
    await pressButton('Rear tire');
    await fillField('Cost', '95');
    await selectOption('Yesterday');
    await pressButton('Save');

    expect(device.listRows('expenses')).toMatchObject([{ amountCents: 9_500, date: '2027-01-22' }]);
  });

  it('deletes the expense when the cost becomes 0', async () => {
    await pressButton('Rear tire');
    await fillField('Cost', '0');
    await pressButton('Save');

    expect(device.listRows('expenses')).toEqual([]);
  });

  it('keeps the expense when the service is deleted', async () => {
    await pressButton('Rear tire');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(device.listRows('serviceRecords')).toEqual([]);
    expect(device.listRows('expenses')).toHaveLength(1);
  });

  it('keeps the service when the expense is deleted', async () => {
    await openTab('Entries');
    await pressButton('Maintenance');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(device.listRows('expenses')).toEqual([]);
    expect(device.listRows('serviceRecords')).toHaveLength(1);
  });
});
