import { screen } from '@testing-library/react-native';

import { buildRecurringExpense, TODAY } from '@test/builders';
import { fillField, openTab, pickDate, pressButton, selectOption } from '@test/interactions';
import { renderApp, resumeApp } from '@test/render-app';

async function openFixedCosts(options) {
  const device = await renderApp(options);
  await openTab('More');
  await pressButton('Fixed costs');
  return device;
}

it("inserts today's payment as soon as a rule is saved", async () => {
  const device = await openFixedCosts();

  await pressButton('Add fixed cost');
  await fillField('Amount', '240');
  await pressButton('Vehicle rental');
  await selectOption('Fees');
  await pressButton('Save');

  expect(device.listRows('expenses')).toMatchObject([{ date: TODAY, amountCents: 24_000 }]);
});

it('asks before a backdated rule adds several expenses', async () => {
  await openFixedCosts();

  await pressButton('Add fixed cost');
  await fillField('Amount', '100');
  await pressButton('Insurance');
  await pressButton(/^First payment/);
  await pickDate('2026-11-20');
  await pressButton('Save');

  expect(screen.getByText('This adds 3 expenses, $300.00 in total.')).toBeVisible();
});

it('shows a weekly rule as 52 payments spread over 12 months', async () => {
  await openFixedCosts({
    records: {
      recurringExpenses: [buildRecurringExpense({ frequency: 'weekly', amountCents: 24_000 })],
    },
  });

  expect(screen.getByText('$1,040.00')).toBeVisible();
});

describe('a rule for the 31st that has generated one expense', () => {
  let device;

  beforeEach(async () => {
    device = await openFixedCosts({
      now: '2027-02-27T23:59:00',
      records: { recurringExpenses: [buildRecurringExpense()] },
    });
    await pressButton('Car rental');
  });

  it('applies a new amount to later occurrences only', async () => {
    await fillField('Amount', '300');
    await pressButton('Save');

    device.clock.setNow('2027-03-31T08:00:00');
    await resumeApp(device);

    expect(device.listRows('expenses')).toMatchObject([
      { date: '2027-01-31', amountCents: 25_000 },
      { date: '2027-02-28', amountCents: 30_000 },
      { date: '2027-03-31', amountCents: 30_000 },
    ]);
  });

  it('repeats no occurrence when midnight passes during an edit', async () => {
    device.clock.setNow('2027-02-28T00:01:00');
    await resumeApp(device);

    await pressButton('Save');

    expect(device.listRows('expenses')).toHaveLength(2);
  });

  it('rejects a next payment in the past', async () => {
    await pressButton(/^Next payment/);
    await pickDate('2027-01-31');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose Feb 28, 2027 or later.');
  });

  it('keeps its expense when it is ended', async () => {
    await pressButton('Delete');
    await pressButton('Delete');

    expect(device.listRows('recurringExpenses')).toEqual([]);
    expect(device.listRows('expenses')).toHaveLength(1);
  });
});
