import type { TourContext } from './tour';

export async function captureEmptyStates({ app, messages, launchApp, captureScreen }: TourContext) {
  const { common, community, recurringExpenses, rideCheck, statistics } = messages;
  await launchApp();
  for (const tab of ['home', 'entries', 'allocation', 'vehicle']) {
    await app.openTab(common.tabs[tab]);
    await captureScreen(tab);
  }

  await app.pressButton(messages.vehicles.add);
  await app.fillField(common.name, 'Corolla');
  await app.pressButton(common.save);
  await captureScreen('vehicle-detail');

  await app.openTab(common.tabs.more);
  for (const [name, { title }] of Object.entries({
    statistics,
    rideCheck,
    recurringExpenses,
    community,
  })) {
    await app.pressRow(title);
    await captureScreen(name);
    await app.pressButton(common.back);
  }
}

export async function captureFailureStates({
  app,
  messages,
  launchApp,
  captureScreen,
}: TourContext) {
  const { common, entries, maintenance, reminders, workLogs } = messages;
  await launchApp('seed=sample&notifications=denied');

  async function captureInvalidForm(name, buttonName) {
    await app.pressButtons(buttonName, common.save);
    await captureScreen(`invalid-${name}`);
    await app.pressButton(common.back);
  }

  await captureInvalidForm('expense', entries.expense.shortcut);
  await captureInvalidForm('work-log', workLogs.add);
  await app.pressRow('Oil change');
  await captureScreen('notifications-off');
  await captureInvalidForm('reminder', reminders.add);
  await captureInvalidForm('service', maintenance.add);

  await app.pressButtons(common.back, entries.earning.shortcut);
  await app.fillField(common.amount, '25');
  await app.page.evaluate("sessionStorage.failSql = '.'");
  await app.pressButton(common.save);
  await captureScreen('write');
  await app.pressButtons(common.back, common.discardDialog.confirmLabel);
  await app.openTab(common.tabs.allocation);
  await captureScreen('read');

  await app.page.reload();
  await app.getText(common.failures.startup.title).waitFor();
  await captureScreen('startup');
}
