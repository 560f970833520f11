import { screen } from '@testing-library/react-native';

import { buildEarning, buildExpense } from '@test/builders';
import { fillField, openTab, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';

const RECORDS = {
  earnings: [
    buildEarning({ date: '2025-06-10', note: 'Gorjeta do JOÃO' }),
    buildEarning({ note: '10% bonus' }),
  ],
  expenses: [buildExpense({ date: '2026-12-01', categoryId: 'food', note: 'Bar do João' })],
};

async function searchFor(text, records = RECORDS) {
  await renderApp({ records });
  await openTab('Entries');
  await pressButton('Search');
  await fillField('Search all months', text);
}

it.each([
  ['joao', 2],
  [' ÚBER ', 2],
  ['food', 1],
  ['joão uber', 1],
  ['%', 1],
  ['_', 0],
  ["' OR 1=1 --", 0],
])('searching all months for %j finds %i entries', async (text, expectedCount) => {
  await searchFor(text);

  expect(screen.queryAllByTestId('entry-row')).toHaveLength(expectedCount);
});

it('applies the filter to the results', async () => {
  await searchFor('joao');

  await selectOption('Expenses');

  expect(screen.getByTestId('entry-row')).toHaveTextContent(/Bar do João/);
});

it('shows the whole subtotal of a day with more matches than one page', async () => {
  await searchFor('uber', {
    earnings: Array.from({ length: 120 }, () => buildEarning({ amountCents: 100 })),
  });

  expect(screen.getByTestId('subtotal-2027-01-23')).toHaveTextContent('+$120.00');
});
