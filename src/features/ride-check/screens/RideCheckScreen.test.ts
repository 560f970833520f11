import { screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/utils/dates';
import { buildEarning, buildExpense, buildWorkLog, TODAY } from '@test/builders';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const LAST_TEN_DATES = Array.from({ length: 10 }, (_, index) => addCalendarDays(TODAY, -index));

/** Ten days earn 100.00 each. 320.00 of expenses is within 90 days, and one expense is older. */
async function openRideCheck({ loggedDayCount = 5, settings, ...recordOverrides } = {}) {
  const records = {
    earnings: LAST_TEN_DATES.map((date) => buildEarning({ date, amountCents: 10_000 })),
    expenses: [
      buildExpense({ date: addCalendarDays(TODAY, -89), amountCents: 32_000 }),
      buildExpense({ date: addCalendarDays(TODAY, -90), amountCents: 99_000 }),
    ],
    workLogs: LAST_TEN_DATES.slice(0, loggedDayCount).map((date) =>
      buildWorkLog({ date, distanceKm: 100, durationMinutes: 240 }),
    ),
  };
  await renderApp({ records: { ...records, ...recordOverrides }, settings });
  await pressButton('Check a ride');
}

async function fillRide(pay, distance, minutes) {
  await fillField('Pay', pay);
  await fillField('Distance', distance);
  await fillField('Time', minutes);
}

it('derives the cost per km from the last 90 days', async () => {
  await openRideCheck();

  expect(screen.getByText('Your cost per km: $0.32')).toBeVisible();
});

it('shows what the driver keeps, and its hourly rate', async () => {
  await openRideCheck();

  await fillRide('14.50', '11', '28');

  expect(screen.getByTestId('ride-net')).toHaveTextContent('$10.98');
  expect(screen.getByTestId('ride-hourly-rate')).toHaveTextContent('$23.53');
});

it.each([
  ['14.50', 'Above your average'],
  ['8', 'Below your average'],
  ['3', 'Costs more than it pays'],
])('rates a pay of %s as "%s"', async (pay, expectedVerdict) => {
  await openRideCheck();

  await fillRide(pay, '11', '28');

  expect(screen.getByText(expectedVerdict)).toBeVisible();
});

it.each([
  ['Distance', '1.25', 'Use at most one decimal.'],
  ['Time', '0', 'Enter at least 1.'],
])('rejects %s set to %s', async (label, text, expectedError) => {
  await openRideCheck();

  await fillField(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it.each(['km', 'mi'])(
  'asks for the cost per %s with fewer than five days of distance',
  async (distanceUnit) => {
    await openRideCheck({ loggedDayCount: 4, settings: { distanceUnit } });

    await pressButton('Enter my cost');
    await fillField('Amount', '0.50');
    await pressButton('Save');
    await fillRide('14.50', '10,4', '28');

    expect(screen.getByTestId('ride-net')).toHaveTextContent('$9.30');
  },
);

it('asks for the cost when no expense is logged', async () => {
  await openRideCheck({ expenses: [] });

  expect(screen.getByText('Enter my cost')).toBeVisible();
});

it('returns to the derived cost when the override is cleared', async () => {
  await openRideCheck({ settings: { customCostCentsPerKm: 50 } });

  await pressButton('Your cost per km: $0.50');
  await pressButton('Use my records instead');

  expect(screen.getByText('Your cost per km: $0.32')).toBeVisible();
});
