import { screen } from '@testing-library/react-native';

import { COLORS } from '@/theme/colors';
import { buildEarning, buildExpense } from '@test/builders';
import { fillField, openTab, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';

function expectTotals({ earnings, expenses, net, netColor }) {
  expect(screen.getByTestId('earnings-total')).toHaveTextContent(earnings);
  expect(screen.getByTestId('expenses-total')).toHaveTextContent(expenses);
  expect(screen.getByTestId('net-total')).toHaveTextContent(net);
  expect(screen.getByTestId('net-total')).toHaveStyle({ color: COLORS.light[netColor] });
}

describe('empty first run', () => {
  it('shows zero totals with a gray net', async () => {
    await renderApp();

    expectTotals({ earnings: '$0.00', expenses: '$0.00', net: '$0.00', netColor: 'neutral' });
  });

  it('shows the empty state', async () => {
    await renderApp();

    expect(screen.getByText('No entries this month. Add your first earning.')).toBeVisible();
  });
});

describe('an earning on a new platform', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('+ Earning');
    await fillField('Amount', '150.00');
    await pressButton('Add platform');
    await fillField('Name', 'Platform A');
    await pressButton('Add');
    await pressButton('Save');
  });

  it('updates the dashboard', () => {
    expectTotals({ earnings: '$150.00', expenses: '$0.00', net: '$150.00', netColor: 'positive' });
  });

  it('adds the platform to the picker', async () => {
    await pressButton('+ Earning');

    expect(screen.getByRole('radio', { name: 'Platform A' })).toBeVisible();
  });
});

it('an expense turns the net red', async () => {
  await renderApp({ records: { earnings: [buildEarning({ amountCents: 15_000 })] } });

  await pressButton('+ Expense');
  await fillField('Amount', '200.00');
  await selectOption('Fuel');
  await pressButton('Save');

  expectTotals({ earnings: '$150.00', expenses: '$200.00', net: '−$50.00', netColor: 'negative' });
});

it('editing the expense brings the net to a gray zero', async () => {
  await renderApp({
    records: {
      earnings: [buildEarning({ amountCents: 15_000 })],
      expenses: [buildExpense({ amountCents: 20_000 })],
    },
  });

  await openTab('Entries');
  await pressButton(/Fuel/);
  await fillField('Amount', '150.00');
  await pressButton('Save');
  await openTab('Home');

  expectTotals({ earnings: '$150.00', expenses: '$150.00', net: '$0.00', netColor: 'neutral' });
});

it('an amount of 0 shows an inline error and creates no record', async () => {
  const device = await renderApp({ records: {} });

  await pressButton('+ Earning');
  await fillField('Amount', '0');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount greater than 0.');
  expect(device.listRows('earnings')).toEqual([]);
});
