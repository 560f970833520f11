import { screen } from '@testing-library/react-native';

import { buildEarning, buildPlatform } from '@test/builders';
import { fillField, openTab, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function openEarningForm(platforms) {
  const device = await renderApp({ records: { platforms } });
  await pressButton('+ Earning');
  return device;
}

async function addPlatform(name) {
  await pressButton('Add platform');
  await fillField('Name', name);
  await pressButton('Add');
}

it('requires a platform', async () => {
  await openEarningForm([]);

  await fillField('Amount', '10');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose or add a platform.');
});

it('stores only the suggestion that the driver picks', async () => {
  const device = await openEarningForm([]);

  await pressButton('Add platform');
  await pressButton('DoorDash');

  expect(device.listRows('platforms')).toMatchObject([{ name: 'DoorDash' }]);
});

it.each(['MANUTENÇÃO', 'manutencao', 'Manutenção '])(
  'selects the existing name for %j',
  async (name) => {
    await openEarningForm([buildPlatform(), buildPlatform({ id: 'second', name: 'Manutenção' })]);

    await addPlatform(name);

    expect(screen.getByRole('radio', { name: /manuten/i })).toBeChecked();
  },
);

it('restores an archived platform whose name is added again', async () => {
  const device = await openEarningForm([buildPlatform({ archived: true })]);

  await addPlatform('uber');

  expect(device.listRows('platforms')).toMatchObject([{ name: 'Uber', archived: 0 }]);
});

it.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('rejects the name %j', async (name, expectedError) => {
  await openEarningForm([]);

  await addPlatform(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('hides an archived platform from a new entry', async () => {
  await openEarningForm([buildPlatform({ archived: true })]);

  expect(screen.queryByRole('radio', { name: 'Uber' })).toBeNull();
});

it('keeps the archived platform of an entry through an edit', async () => {
  const platforms = [
    buildPlatform({ archived: true }),
    buildPlatform({ id: 'lyft', name: 'Lyft' }),
  ];
  const device = await renderApp({ records: { platforms, earnings: [buildEarning()] } });
  await openTab('Entries');
  await pressButton(/Uber/);

  await fillField('Amount', '12');
  await pressButton('Save');

  expect(device.listRows('earnings')).toMatchObject([{ amountCents: 1_200, platformId: 'uber' }]);
});
