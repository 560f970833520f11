import { screen } from '@testing-library/react-native';

import { COLORS } from '@/theme/colors';
import { buildEarning, buildVehicle } from '@test/builders';
import { fillField, getButton, openTab, pressButton, selectOption } from '@test/interactions';
import { restartApp } from '@test/render-app';
import { openSettings } from '@test/settings-screen';

it('applies a theme at once', async () => {
  await openSettings();

  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.text,
  });
});

it('starts in the stored theme without applying another one first', async () => {
  const device = await openSettings();
  await selectOption('Dark');
  device.appearance.applyTheme.mockClear();

  await restartApp(device);

  expect(device.appearance.applyTheme.mock.calls).toEqual([['dark', COLORS.dark.background]]);
});

it('keeps the previous setting when storage fails', async () => {
  const device = await openSettings();
  jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('Injected storage failure'));

  await selectOption('Dark');

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.getByRole('status')).toHaveTextContent(/Couldn't save/);
});

it('changes the currency without converting amounts', async () => {
  await openSettings({ records: { earnings: [buildEarning({ amountCents: 1_250 })] } });

  await pressButton('Currency');
  await fillField('Search', 'zloty');
  await selectOption('PLN');
  await openTab('Home');

  expect(screen.getByTestId('net-total')).toHaveTextContent('PLN 12.50');
});

it('shows a sample in the selected locale', async () => {
  await openSettings({ settings: { currency: 'EUR' } });

  await pressButton('Language and region');
  await fillField('Search', 'deutsch');
  await selectOption('Deutsch (Deutschland)');

  expect(screen.getByTestId('format-sample')).toHaveTextContent('12.345,50 €');
});

it('shows distances in miles once selected', async () => {
  await openSettings({ records: { vehicles: [buildVehicle({ odometerKm: 16_093 })] } });

  await pressButton('Distance');
  await selectOption('Miles');
  await openTab('Vehicle');

  expect(screen.getByText('Motorcycle · 10,000 mi')).toBeVisible();
});

it.each([
  ['granted', /Allowed/],
  ['denied', /Off/],
  ['undetermined', /Not asked yet/],
])('shows the notification permission %s', async (permission, expectedText) => {
  await openSettings({ permission });

  expect(getButton('Notifications')).toHaveTextContent(expectedText);
});

it('shows the version under About', async () => {
  await openSettings();

  await pressButton('About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});
