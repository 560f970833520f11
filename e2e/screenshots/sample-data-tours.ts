import type { TourContext } from './tour';

export async function captureLedger({ app, messages, launchApp, captureScreen }: TourContext) {
  const { allocation, common, entries, home, lookups, workLogs } = messages;
  await launchApp('seed=sample');
  await app.pressButton(home.target.set);
  await app.fillField(common.amount, '260');
  await captureScreen('goal-sheet');
  await app.pressButton(common.save);
  await app.scrollToText(messages.backup.prompt.dismiss);
  await captureScreen('export-prompt');
  await app.pressButton(messages.backup.prompt.dismiss);
  await app.scrollToText(entries.netBalance);
  await captureScreen('home');

  await app.pressButton(workLogs.add);
  await captureScreen('work-log-form');
  await app.pressButton(common.back);

  await app.pressButton(entries.earning.shortcut);
  await app.fillField(common.amount, '64.90');
  await captureScreen('earning-form');
  await app.pressButton(lookups.platform.add);
  await captureScreen('platform-sheet');
  await app.pressButtons(common.close, common.back);
  await captureScreen('discard-dialog');
  await app.pressDialogButton(common.discardDialog.confirmLabel);

  await app.openTab(common.tabs.allocation);
  await captureScreen('allocation');
  await app.pressButton(allocation.editPercentages);
  await app.fillField(allocation.buckets.fuel, '30');
  await captureScreen('allocation-form');
  await app.pressButtons(allocation.resetDefaults, common.back);

  await app.openTab(common.tabs.entries);
  await captureScreen('entries');
  await app.pressButton(common.search);
  await app.fillField(entries.searchLabel, lookups.seedNames.fuel);
  await captureScreen('search');
  await app.page.getByTestId('entry-row').first().click();
  await captureScreen('expense-form');
  await app.pressButton(/Honda/);
  await captureScreen('vehicle-sheet');
  await app.pressButtons(common.close, common.delete);
  await captureScreen('delete-dialog');
  await app.pressDialogButton(common.delete);
  await captureScreen('undo-toast');
}

export async function captureVehicle({ app, messages, launchApp, captureScreen }: TourContext) {
  const { common, reminders, vehicles } = messages;
  await launchApp('seed=sample');
  await app.openTab(common.tabs.vehicle);
  await captureScreen('list');
  await app.pressButton(/Honda/);
  await captureScreen('detail');

  await app.pressButton(vehicles.editTitle);
  await captureScreen('form');
  await app.pressButton(common.delete);
  await captureScreen('delete-dialog');
  await app.pressButtons(common.cancel, common.back, /^Insurance renewal/);
  await captureScreen('reminder-form');

  await app.pressButtons(common.back, reminders.doneCount(1));
  await captureScreen('done-reminders');
  await app.pressButton(`${reminders.markDone}: Oil change`);
  await captureScreen('odometer-sheet');
  await app.fillField(vehicles.odometer, '146000');
  await app.pressButton(reminders.markDone);
  await captureScreen('odometer-dialog');
  await app.pressDialogButton(vehicles.implausibleReading.confirmLabel);
  await captureScreen('done-dialog');
  await app.pressDialogButton(reminders.doneDialog.confirmLabel);
  await captureScreen('service-form');
}

export async function captureMore({ app, messages, launchApp, captureScreen }: TourContext) {
  const { common, guides, rideCheck, statistics } = messages;
  await launchApp('seed=sample');
  await app.openTab(common.tabs.more);
  await captureScreen('menu');

  await app.pressRow(statistics.title);
  await captureScreen('week-report');
  await app.selectOption(statistics.units.year);
  await app.pressButton(statistics.previousPeriod);
  await captureScreen('year-report');
  await app.scrollToText(new RegExp(statistics.bestWeekday('')));
  await captureScreen('report-breakdowns');
  await app.pressButton(common.back);

  await app.pressRow(rideCheck.title);
  await app.fillField(rideCheck.duration, '28');
  await app.fillField(messages.workLogs.distance, '11');
  await app.fillField(rideCheck.pay, '14.50');
  await app.getText(rideCheck.hint).click();
  await captureScreen('ride-check');
  await app.pressButton(common.back);

  await app.pressRow(messages.recurringExpenses.title);
  await captureScreen('fixed-costs');
  await app.pressRow('Phone plan');
  await captureScreen('fixed-cost-form');
  await app.pressButtons(common.back, common.back);

  await app.pressRow(messages.community.title);
  await captureScreen('community');
  await app.pressButton(common.back);

  await app.pressRow(guides.title);
  await captureScreen('guides');
  await app.pressButton(/ min /);
  await captureScreen('guide');
  await app.scrollToText(guides.footnote);
  await captureScreen('guide-end');
}

export async function captureSettings({ app, messages, launchApp, captureScreen }: TourContext) {
  const { about, backup, common, lookups, settings } = messages;
  await launchApp('seed=sample');
  await app.openTab(common.tabs.more);
  await app.pressRow(settings.title);
  await captureScreen('main');

  const subscreens = {
    locale: settings.locale,
    currency: settings.currency,
    platforms: lookups.platform.title,
    about: about.title,
  };
  for (const [name, title] of Object.entries(subscreens)) {
    await app.pressRow(title);
    await captureScreen(name);
    await app.pressButton(common.back);
  }

  await app.pressRow(lookups.category.title);
  await app.pressButton(lookups.seedNames.other);
  await captureScreen('category-sheet');
  await app.pressButtons(common.close, common.back);
  await app.pressRow(settings.dayEnd);
  await captureScreen('day-end-sheet');
  await app.pressButton(common.close);

  const json = await app.downloadFile(new RegExp(`^${backup.export}`));
  await app.uploadFile(
    new RegExp(`^${backup.import}`),
    json.replace(/"amountCents":\d+/, '"amountCents":0'),
  );
  await captureScreen('refusal-dialog');
  await app.pressDialogButton(common.ok);
  await app.uploadFile(new RegExp(`^${backup.import}`), json);
  await captureScreen('replace-dialog');
  await app.pressDialogButton(backup.replace);
  await app.scrollToText(backup.undo);
  await captureScreen('imported');
}
