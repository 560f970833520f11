import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEarning,
  buildExpense,
  buildRecurringExpense,
  buildServiceRecord,
  buildVehicle,
} from '@test/builders';
import {
  fillField,
  getButton,
  getField,
  openTab,
  pickDate,
  pressButton,
  runAndFlush,
  selectOption,
} from '@test/interactions';
import { renderApp } from '@test/render-app';

async function openNewEarning(options = {}) {
  const device = await renderApp({ records: {}, ...options });
  await pressButton('+ Earning');
  await fillField('Amount', '25');
  return device;
}

async function openExistingEarning(earning = buildEarning()) {
  const device = await renderApp({ records: { earnings: [earning] } });
  await openTab('Entries');
  await pressButton(/Uber/);
  return device;
}

describe('a new entry', () => {
  it('focuses the amount', async () => {
    await openNewEarning();

    expect(getField('Amount')).toHaveProp('autoFocus', true);
  });

  it('preselects the last used category', async () => {
    const expenses = [buildExpense({ categoryId: 'fees' }), buildExpense({ categoryId: 'food' })];
    await renderApp({ records: { expenses } });

    await pressButton('+ Expense');

    expect(screen.getByRole('radio', { name: 'Food' })).toBeChecked();
  });

  it.each([
    ['a service', { serviceRecords: [buildServiceRecord({ expenseId: 'generated' })] }, {}],
    [
      'a recurring rule',
      { recurringExpenses: [buildRecurringExpense()] },
      { recurringExpenseId: 'rental' },
    ],
  ])('does not preselect the category of an expense from %s', async (_source, records, fields) => {
    const expenses = [
      buildExpense({ categoryId: 'food' }),
      buildExpense({ id: 'generated', ...fields }),
    ];
    await renderApp({ records: { vehicles: [buildVehicle()], expenses, ...records } });

    await pressButton('+ Expense');

    expect(screen.getByRole('radio', { name: 'Food' })).toBeChecked();
  });

  it('shows a toast after saving', async () => {
    await openNewEarning();

    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Earning saved');
  });

  it('keeps the amount when Save and add another fails', async () => {
    const { connection } = await openNewEarning();
    connection.failNextStatement(/COMMIT/);

    await pressButton('Save and add another');

    expect(getField('Amount')).toHaveDisplayValue('25');
  });

  it('writes one row for two taps on Save', async () => {
    const device = await openNewEarning();
    const saveButton = getButton('Save');

    await runAndFlush(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(device.listRows('earnings')).toHaveLength(1);
    expect(screen.getByTestId('net-total')).toHaveTextContent('$25.00');
  });

  it('stores a note with SQL syntax as text', async () => {
    const device = await openNewEarning();

    await fillField('Note (optional)', "'); DROP TABLE earnings; --");
    await pressButton('Save');

    expect(device.listRows('earnings')).toMatchObject([{ note: "'); DROP TABLE earnings; --" }]);
  });
});

describe("today's entry, saved while Home shows a past month", () => {
  beforeEach(async () => {
    await renderApp({ records: {} });
    await pressButton('Previous month');
    await pressButton('+ Earning');
    await fillField('Amount', '25');
    await pressButton('Save');
  });

  it('returns Home to the current month', () => {
    expect(screen.getByTestId('net-total')).toHaveTextContent('$25.00');
  });

  it('names no date in the toast', () => {
    expect(screen.getByRole('status')).toHaveTextContent('Earning saved');
  });
});

it.each([
  ['Amount', '', 'Enter an amount.'],
  ['Amount', '-5', 'Leave out the minus sign.'],
  ['Amount', '100000', 'Enter at most $99,999.99.'],
  ['Amount', '1e3', 'Use only numbers, like 12.50.'],
  ['Amount', '1.000', 'Use at most two decimals.'],
  ['Note (optional)', 'x'.repeat(201), 'Use at most 200 characters.'],
  ['Note (optional)', 'a\u0000b', /hidden character/],
])('names the cause of invalid input in %s (case %#)', async (label, text, expectedError) => {
  await openNewEarning();

  await fillField(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

describe('the date', () => {
  it.each([
    ['America/Sao_Paulo', '2027-08-31T22:30:00-03:00', '2027-08-31'],
    ['Asia/Hong_Kong', '2027-04-29T07:30:00+08:00', '2027-04-29'],
  ])('defaults to the local date in %s', async (timeZone, now, expectedDate) => {
    setTimeZone(timeZone);
    const device = await openNewEarning({ now });

    await pressButton('Save');

    expect(device.listRows('earnings')).toMatchObject([{ date: expectedDate }]);
    expect(screen.getByTestId('earnings-total')).toHaveTextContent('$25.00');
  });

  it('cannot be in the future', async () => {
    await openNewEarning();

    await selectOption('Other date');
    await pickDate('2027-01-24');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent("The date can't be in the future.");
  });

  it('appears in the toast when it is in another month', async () => {
    await openNewEarning();

    await selectOption('Other date');
    await pickDate('2026-12-30');
    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Earning saved for Dec 30, 2026');
  });
});

describe('Save and add another', () => {
  let device;

  beforeEach(async () => {
    device = await openNewEarning();
    await selectOption('Yesterday');
    await fillField('Note (optional)', 'Airport run');
    await pressButton('Save and add another');
  });

  it('clears the amount and the note', () => {
    expect(getField('Amount')).toHaveDisplayValue('');
    expect(getField('Note (optional)')).toHaveDisplayValue('');
  });

  it('keeps the date for the next entry', async () => {
    await fillField('Amount', '7');
    await pressButton('Save');

    expect(device.listRows('earnings')).toMatchObject([
      { amountCents: 2_500, date: '2027-01-22' },
      { amountCents: 700, date: '2027-01-22' },
    ]);
  });

  it('leaves nothing to discard', async () => {
    await pressButton('Back');

    expect(screen.getByTestId('net-total')).toBeVisible();
  });
});

describe('Back with unsaved input', () => {
  it('keeps the input after Keep editing', async () => {
    await openNewEarning();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getField('Amount')).toHaveDisplayValue('25');
  });

  it('returns without saving after Discard', async () => {
    await openNewEarning();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByTestId('net-total')).toHaveTextContent('$0.00');
  });
});

describe('an existing entry', () => {
  it('keeps its amount when saved unchanged', async () => {
    const device = await openExistingEarning(buildEarning({ amountCents: 380 }));

    await pressButton('Save');

    expect(device.listRows('earnings')).toMatchObject([
      { amountCents: 380, updatedAt: '2027-01-23T17:00:00.000Z' },
    ]);
  });

  it('stays when its deletion is cancelled', async () => {
    const device = await openExistingEarning();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(device.listRows('earnings')).toHaveLength(1);
  });

  it('is deleted after a confirmation', async () => {
    const device = await openExistingEarning();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(device.listRows('earnings')).toEqual([]);
  });

  it('is restored exactly by Undo', async () => {
    const earning = buildEarning({ note: 'Airport run' });
    const device = await openExistingEarning(earning);
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(device.listRows('earnings')).toMatchObject([earning]);
  });
});
