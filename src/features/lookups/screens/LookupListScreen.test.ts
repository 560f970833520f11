import { screen } from '@testing-library/react-native';

import { buildCategory, buildExpense } from '@test/builders';
import { fillField, pressButton } from '@test/interactions';
import { openSettings } from '@test/settings-screen';

let device;

function getCategory(id) {
  return device.listRows('categories').find((category) => category.id === id);
}

beforeEach(async () => {
  const categories = [
    buildCategory({ id: 'fuel', name: 'Fuel', seedKey: 'fuel' }),
    buildCategory({ id: 'repairs', name: 'Manutenção', archived: true }),
  ];
  device = await openSettings({
    records: { categories, expenses: [buildExpense({ categoryId: 'fuel' })] },
  });
  await pressButton('Expense categories');
});

it('adds a category', async () => {
  await pressButton('Add category');
  await fillField('Name', ' Tolls ');
  await pressButton('Add');

  expect(device.listRows('categories').at(-1)).toMatchObject({ name: 'Tolls' });
});

it.each(['Gas', 'FUEL'])('keeps the seed key through a rename to %s', async (name) => {
  await pressButton('Fuel');
  await fillField('Name', name);
  await pressButton('Save');

  expect(getCategory('fuel')).toMatchObject({ name, seedKey: 'fuel' });
});

it('rejects a rename to an existing name', async () => {
  await pressButton('Fuel');
  await fillField('Name', 'manutencao');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('That name is already on your list.');
});

it.each([
  ['Archive', 'Fuel', 'fuel', 1],
  ['Restore', 'Manutenção', 'repairs', 0],
])('applies %s to %s', async (action, name, id, expectedArchived) => {
  await pressButton(name);
  await pressButton(action);

  expect(getCategory(id).archived).toBe(expectedArchived);
});

it('deletes an unused category', async () => {
  await pressButton('Manutenção');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(getCategory('repairs')).toBeUndefined();
});

it('offers no deletion of a category that entries use', async () => {
  await pressButton('Fuel');

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
