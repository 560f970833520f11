import { screen } from '@testing-library/react-native';

import { buildEarning, buildExpense } from '@test/builders';
import { openTab, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';

it('shows the same empty state as Home', async () => {
  await renderApp();

  await openTab('Entries');

  expect(screen.getByText('No entries this month. Add your first earning.')).toBeVisible();
});

it('names the missing kind when the filter leaves no entries', async () => {
  await renderApp({ records: { earnings: [buildEarning()] } });
  await openTab('Entries');

  await selectOption('Expenses');

  expect(screen.getByText('No expenses this month.')).toBeVisible();
});

describe('with entries on three days', () => {
  beforeEach(async () => {
    await renderApp({
      records: {
        earnings: [
          buildEarning({ date: '2027-01-05', amountCents: 700 }),
          buildEarning({ date: '2027-01-23', amountCents: 12_150 }),
          buildEarning({ date: '2027-01-22', amountCents: 7_580 }),
        ],
        expenses: [buildExpense({ date: '2027-01-23', amountCents: 3_200 })],
      },
    });
    await openTab('Entries');
  });

  it('groups them by day, newest first', () => {
    const dayLabels = screen
      .getAllByText(/Today|Yesterday|Jan \d/)
      .map((text) => text.props.children);

    expect(dayLabels).toEqual(['Today', 'Yesterday', 'Tue, Jan 5']);
  });

  it.each([
    ['All', 4],
    ['Earnings', 3],
    ['Expenses', 1],
  ])('with the filter %s, lists %i rows', async (filter, expectedRowCount) => {
    await selectOption(filter);

    expect(screen.getAllByTestId('entry-row')).toHaveLength(expectedRowCount);
  });

  it.each([
    ['All', '+$89.50'],
    ['Earnings', '+$121.50'],
    ['Expenses', '−$32.00'],
  ])('with the filter %s, shows a day subtotal of %s', async (filter, expectedSubtotal) => {
    await selectOption(filter);

    expect(screen.getByTestId('subtotal-2027-01-23')).toHaveTextContent(expectedSubtotal);
  });
});
