import { screen } from '@testing-library/react-native';

import { buildVehicle } from '@test/builders';
import { fillField, getButton, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';

const TWO_VEHICLES = [buildVehicle(), buildVehicle({ id: 'corolla', name: 'Corolla' })];

async function openExpenseForm(vehicles) {
  const device = await renderApp({ records: { vehicles } });
  await pressButton('+ Expense');
  await fillField('Amount', '30');
  return device;
}

describe('the vehicle of an expense', () => {
  it('is hidden until a vehicle exists', async () => {
    await openExpenseForm([]);

    expect(screen.queryByText('No vehicle')).toBeNull();
  });

  it.each([
    ['Fuel', 'honda'],
    ['Maintenance', 'honda'],
    ['Food', null],
  ])(
    'with one vehicle and the category %s, defaults to %s',
    async (category, expectedVehicleId) => {
      const device = await openExpenseForm([buildVehicle()]);

      await selectOption(category);
      await pressButton('Save');

      expect(device.listRows('expenses')).toMatchObject([{ vehicleId: expectedVehicleId }]);
    },
  );

  it('has no default with two vehicles', async () => {
    await openExpenseForm(TWO_VEHICLES);

    expect(getButton('Vehicle: No vehicle')).toBeVisible();
  });

  it('keeps an explicit choice when the category changes', async () => {
    const device = await openExpenseForm(TWO_VEHICLES);

    await pressButton('Vehicle: No vehicle');
    await selectOption('Corolla');
    await selectOption('Fees');
    await pressButton('Save');

    expect(device.listRows('expenses')).toMatchObject([{ vehicleId: 'corolla' }]);
  });
});
