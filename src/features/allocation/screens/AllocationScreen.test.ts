import { screen } from '@testing-library/react-native';

import { buildBuckets, buildEarning } from '@test/builders';
import { fillField, getButton, getField, openTab, pickDate, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function openAllocation(earnings = [], buckets = buildBuckets()) {
  const device = await renderApp({ records: { earnings, buckets } });
  await openTab('Allocation');
  return device;
}

it('says when the day has no earnings', async () => {
  await openAllocation();

  expect(screen.getByText('No earnings on this day')).toBeVisible();
});

it('adds an earning on the selected day from the empty state', async () => {
  const device = await openAllocation();
  await pressButton('Previous day');

  await pressButton('Add earning');
  await fillField('Amount', '40');
  await pressButton('Save');

  expect(device.listRows('earnings')).toMatchObject([{ date: '2027-01-22' }]);
});

it('splits the earnings of a picked date', async () => {
  await openAllocation([buildEarning({ date: '2026-12-05', amountCents: 8_000 })]);

  await pressButton('Date: Today');
  await pickDate('2026-12-05');

  expect(screen.getByTestId('bucket-fuel')).toHaveTextContent('$20.00');
});

it('shows the month so far as the sum of the daily splits', async () => {
  // Each day gives fuel 250 cents, while a split of the 2,006 cents would give 501.
  await openAllocation([
    buildEarning({ amountCents: 1_003 }),
    buildEarning({ date: '2027-01-02', amountCents: 1_003 }),
  ]);

  expect(screen.getByText('25% · $5.00 in Jan')).toBeVisible();
});

describe('the editor', () => {
  beforeEach(async () => {
    await openAllocation(
      [buildEarning({ amountCents: 10_000 })],
      buildBuckets([30, 10, 5, 5, 10, 40]),
    );
    await pressButton('Edit percentages');
  });

  it('applies percentages changed with the steppers', async () => {
    await pressButton('Increase Fuel');
    await pressButton('Decrease Profit');
    await pressButton('Save');

    expect(screen.getByTestId('bucket-fuel')).toHaveTextContent('$31.00');
  });

  it('restores the default split', async () => {
    await fillField('Fuel', '60');

    await pressButton('Reset defaults');

    expect(getField('Fuel')).toHaveDisplayValue('25');
  });

  it('rejects a fractional percentage when the others total 100', async () => {
    await fillField('Profit', '70');
    await fillField('Fuel', '2.5');

    expect(screen.getByRole('alert')).toHaveTextContent('Use a whole number, with no decimals.');
    expect(getButton('Save')).toBeDisabled();
  });
});
