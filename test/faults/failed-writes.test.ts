import { screen } from '@testing-library/react-native';

import { buildVehicle } from '@test/builders';
import { dumpDatabase } from '@test/database';
import { fillField, getField, openTab, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';

const VEHICLE = 'Honda CG 160';

const FORMS = [
  { name: 'earning', tab: 'Home', buttons: ['+ Earning'], fields: { Amount: '25' } },
  { name: 'expense', tab: 'Home', buttons: ['+ Expense'], fields: { Amount: '25' } },
  {
    name: 'work log',
    tab: 'Home',
    buttons: ['Log hours'],
    fields: { Hours: '7', 'Odometer now (optional)': '10100' },
  },
  {
    name: 'allocation',
    tab: 'Allocation',
    buttons: ['Edit percentages'],
    fields: { Fuel: '30', Profit: '40' },
  },
  { name: 'vehicle', tab: 'Vehicle', buttons: ['Add vehicle'], fields: { Name: 'Corolla' } },
  {
    name: 'odometer',
    tab: 'Vehicle',
    buttons: [VEHICLE, 'Update odometer'],
    fields: { Odometer: '10500' },
  },
  {
    name: 'service',
    tab: 'Vehicle',
    buttons: ['Add service'],
    fields: { 'Service type': 'Brakes', Odometer: '10500' },
  },
  {
    name: 'reminder',
    tab: 'Vehicle',
    buttons: [VEHICLE, 'Add reminder'],
    fields: { Title: 'Chain', 'Due odometer': '12000' },
  },
  {
    name: 'new platform',
    tab: 'Home',
    buttons: ['+ Earning', 'Add platform'],
    fields: { Name: 'Bolt' },
    saveLabel: 'Add',
  },
  {
    name: 'platform rename',
    tab: 'More',
    buttons: ['Settings', 'Platforms', 'Uber'],
    fields: { Name: 'Uber X' },
  },
  {
    name: 'fixed cost',
    tab: 'More',
    buttons: ['Fixed costs', 'Add fixed cost'],
    fields: { Amount: '240', Name: 'Rental' },
    options: ['Fees'],
  },
];

describe.each(FORMS)(
  'a failed write in the $name form',
  ({ tab, buttons, fields, options = [], saveLabel = 'Save' }) => {
    let connection;
    let originalData;

    beforeEach(async () => {
      ({ connection } = await renderApp({ records: { vehicles: [buildVehicle()] } }));
      originalData = dumpDatabase(connection);
      await openTab(tab);
      for (const button of buttons) await pressButton(button);
      for (const [label, text] of Object.entries(fields)) await fillField(label, text);
      for (const option of options) await selectOption(option);

      connection.failNextStatement(/COMMIT/);
      await pressButton(saveLabel);
    });

    it('stores nothing and shows an error', () => {
      expect(dumpDatabase(connection)).toEqual(originalData);
      expect(screen.getByRole('status')).toHaveTextContent(/Couldn't save/);
    });

    it('keeps the input', () => {
      const texts = Object.keys(fields).map((label) => getField(label).props.value);

      expect(texts).toEqual(Object.values(fields));
    });

    it('succeeds on a retry', async () => {
      await pressButton(saveLabel);

      expect(dumpDatabase(connection)).not.toEqual(originalData);
      expect(screen.queryByText(/Couldn't save/)).toBeNull();
    });
  },
);
