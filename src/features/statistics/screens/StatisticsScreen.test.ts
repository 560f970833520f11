import { screen } from '@testing-library/react-native';

import { buildEarning, buildExpense, buildWorkLog } from '@test/builders';
import { openTab, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';

const RECORDS = {
  earnings: ['2027-01-11', '2027-01-17', '2027-01-18', '2027-01-19'].map((date) =>
    buildEarning({ date, amountCents: 10_000 }),
  ),
  expenses: [buildExpense({ date: '2027-01-19', amountCents: 5_000 })],
  workLogs: [buildWorkLog({ date: '2027-01-18', durationMinutes: 300, distanceKm: 100 })],
};

async function openReports(records = RECORDS) {
  const device = await renderApp({ records });
  await openTab('More');
  await pressButton('Reports');
  return device;
}

it('shows the hourly rate with the number of days behind it', async () => {
  await openReports();

  expect(screen.getByTestId('hourly-rate')).toHaveTextContent('$15.00');
  expect(screen.getByText(/Per hour: from 1 of 2 days/)).toBeVisible();
});

it('compares a week in progress with the same days of the previous week', async () => {
  await openReports();

  expect(screen.getByText('+50% vs week before')).toBeVisible();
});

it.each([
  ['Week', '$150.00'],
  ['Month', '$350.00'],
])('shows the net of the %s', async (unit, expectedNet) => {
  await openReports();

  await selectOption(unit);

  expect(screen.getByTestId('period-net')).toHaveTextContent(expectedNet);
});

it('sums all the months of a year', async () => {
  await openReports({
    earnings: ['2026-01-01', '2026-12-31'].map((date) =>
      buildEarning({ date, amountCents: 1_000 }),
    ),
  });

  await selectOption('Year');
  await pressButton('Previous period');

  expect(screen.getByTestId('period-net')).toHaveTextContent('$20.00');
});

it.each([
  ['earnings-period-total', '$200.00'],
  ['expenses-period-total', '$50.00'],
  ['margin', '75%'],
  ['distance-rate', '$0.75'],
])('shows %s as %s', async (testId, expectedText) => {
  await openReports();

  expect(screen.getByTestId(testId)).toHaveTextContent(expectedText);
});

it('steps to the previous period', async () => {
  await openReports();

  await pressButton('Previous period');

  expect(screen.getByTestId('period-net')).toHaveTextContent('$200.00');
});

it('says what to log when a period has only expenses', async () => {
  await openReports({ ...RECORDS, earnings: [] });

  expect(screen.getByText(/Log a day's hours and earnings/)).toBeVisible();
  expect(screen.queryByText(/NaN|Infinity|∞/)).toBeNull();
});

it('shows an empty state for a period without entries', async () => {
  await openReports({});

  expect(screen.getByText('No entries in this period')).toBeVisible();
});

it('shares the entries of the period as CSV, oldest first', async () => {
  const { files } = await openReports();

  await pressButton('Share as a spreadsheet');

  const [{ name, content }] = files.sharedFiles;
  expect(name).toBe('netlane-2027-01-18-2027-01-24.csv');
  expect(content.match(/^[\d-]+/gm)).toEqual(['2027-01-18', '2027-01-19', '2027-01-19']);
});
