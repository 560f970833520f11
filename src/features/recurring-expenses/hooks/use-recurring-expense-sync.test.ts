import { importBackupFile } from '@test/backup-files';
import { buildRecurringExpense, TODAY } from '@test/builders';
import { pressButton } from '@test/interactions';
import { renderApp, restartApp, resumeApp } from '@test/render-app';
import { openSettings } from '@test/settings-screen';

function buildRecords(ruleFields) {
  return { recurringExpenses: [buildRecurringExpense(ruleFields)] };
}

function listExpenseDates(device) {
  return device.listRows('expenses').map((expense) => expense.date);
}

it.each([
  ['monthly', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['weekly', '2027-03-17', ['2027-03-17', '2027-03-24', '2027-03-31']],
])('catches up a %s rule from %s at start', async (frequency, nextDate, expectedDates) => {
  const device = await renderApp({
    now: '2027-03-31T08:00:00',
    records: buildRecords({ frequency, nextDate }),
  });

  expect(listExpenseDates(device)).toEqual(expectedDates);
});

it('inserts an occurrence when its date arrives while the app is running', async () => {
  const device = await renderApp({ records: buildRecords({ nextDate: '2027-01-24' }) });

  device.clock.setNow('2027-01-24T00:01:00');
  await resumeApp(device);

  expect(device.listRows('expenses')).toMatchObject([
    { date: '2027-01-24', amountCents: 25_000, categoryId: 'fees', note: 'Car rental' },
  ]);
});

it('leaves a deleted occurrence deleted', async () => {
  const device = await renderApp({ records: buildRecords({ nextDate: TODAY }) });
  await device.connection.execAsync('DELETE FROM expenses');

  await restartApp(device);

  expect(listExpenseDates(device)).toEqual([]);
});

it('repeats no occurrence after a backup round trip', async () => {
  const device = await openSettings({ records: buildRecords({ nextDate: TODAY }) });
  await pressButton('Export');

  await importBackupFile(device, device.files.sharedFiles[0].content);
  await restartApp(device);

  expect(listExpenseDates(device)).toEqual([TODAY]);
});
