import { screen } from '@testing-library/react-native';

import { buildCategory, buildEarning } from '@test/builders';
import { pressButton, selectOption } from '@test/interactions';
import { createTestDevice, launchApp, renderApp, restartApp } from '@test/render-app';

function listCategoryNames(device) {
  return device.listRows('categories').map((category) => category.name);
}

describe('category seeding', () => {
  it('adds six categories on the first run', async () => {
    const device = await renderApp();

    expect(listCategoryNames(device)).toEqual([
      'Fuel',
      'Food',
      'Mobile data',
      'Maintenance',
      'Fees',
      'Other',
    ]);
  });

  it('adds none on top of existing categories', async () => {
    const device = await renderApp({ records: { categories: [buildCategory({ name: 'Tolls' })] } });

    expect(listCategoryNames(device)).toEqual(['Tolls']);
  });

  it('does not restore deleted categories on a later run', async () => {
    const device = await renderApp();
    await device.connection.execAsync('DELETE FROM categories');

    await restartApp(device);

    expect(listCategoryNames(device)).toEqual([]);
  });
});

it('keeps the splash screen while the figures are loading', async () => {
  const device = await createTestDevice({ records: {} });
  await device.storage.setItem('categoriesSeeded', 'true');
  jest.spyOn(device.connection, 'getAllAsync').mockReturnValue(new Promise(() => {}));

  await launchApp(device);

  expect(device.appearance.hideSplashScreen).not.toHaveBeenCalled();
});

it('hides the splash screen once Home has its figures', async () => {
  const device = await renderApp();

  expect(device.appearance.hideSplashScreen).toHaveBeenCalledTimes(1);
});

it.each([0, 4])("runs Home's query once at start, with a dayEndHour of %i", async (dayEndHour) => {
  const { connection } = await renderApp({ now: '2027-02-01T02:10:00', settings: { dayEndHour } });

  expect(connection.statements.filter((source) => source.includes('FROM workLogs'))).toHaveLength(
    1,
  );
});

describe('a database that does not open', () => {
  beforeEach(async () => {
    const device = await createTestDevice({
      records: { earnings: [buildEarning({ amountCents: 500 })] },
    });
    device.connection.failNextStatement(/user_version/);
    await launchApp(device);
  });

  it('shows a failure screen', () => {
    expect(screen.getByText("Couldn't open your records")).toBeVisible();
  });

  it('opens with its data after Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByTestId('net-total')).toHaveTextContent('$5.00');
  });
});

it('asks for an update when the database is from a newer version', async () => {
  const device = await createTestDevice();
  await device.connection.execAsync('PRAGMA user_version = 999');

  await launchApp(device);

  expect(screen.getByText('Update Netlane')).toBeVisible();
});

it('recovers from a render error after Retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createTestDevice({
    records: { earnings: [buildEarning({ amountCents: 500 })] },
  });
  device.DatePicker = () => {
    throw new Error('Injected render failure');
  };
  await launchApp(device);
  await pressButton('+ Earning');
  await selectOption('Other date');

  await pressButton('Retry');

  expect(screen.getByTestId('net-total')).toHaveTextContent('$5.00');
});
