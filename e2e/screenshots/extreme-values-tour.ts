import {
  buildBuckets,
  buildCategory,
  buildEarning,
  buildExpense,
  buildPlatform,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  buildWorkLog,
} from '@test/builders';

import type { TourContext } from './tour';

const LONG_NAME = 'Cooperativa Metropolitana de Entregas SP';
const LONG_NOTE = 'Corrida longa até o aeroporto, com chuva. '.repeat(5).slice(0, 200);
const MAX_CENTS = 9_999_999;

// The net is -1,234,567.89.
const RECORDS = {
  platforms: Array.from({ length: 15 }, (_, index) =>
    buildPlatform({
      id: `${index}`,
      name: index === 0 ? LONG_NAME : `App ${index}`,
      colorIndex: index,
    }),
  ),
  categories: [buildCategory({ id: 'fuel', name: LONG_NAME })],
  earnings: [MAX_CENTS, 6_543_198].map((amountCents) =>
    buildEarning({ amountCents, platformId: '0', note: LONG_NOTE }),
  ),
  expenses: Array.from({ length: 14 }, () =>
    buildExpense({ amountCents: MAX_CENTS, vehicleId: 'honda' }),
  ),
  buckets: buildBuckets(),
  vehicles: [buildVehicle({ name: LONG_NAME, odometerKm: 9_999_999 })],
  serviceRecords: [
    buildServiceRecord({ serviceType: LONG_NAME, workshop: LONG_NAME, costCents: MAX_CENTS }),
  ],
  reminders: [
    buildReminder({
      title: LONG_NAME,
      dueOdometerKm: 9_000_000,
      repeatKm: 10_000,
      repeatMonths: 12,
    }),
  ],
  workLogs: [buildWorkLog({ durationMinutes: 750, distanceKm: 1 })],
};

export async function captureExtremeValues({
  app,
  messages,
  launchApp,
  captureScreen,
}: TourContext) {
  const { backup, common, entries } = messages;
  await launchApp();
  await app.openTab(common.tabs.more);
  await app.pressRow(messages.settings.title);
  const emptyBackup = JSON.parse(await app.downloadFile(new RegExp(`^${backup.export}`)));
  await app.uploadFile(
    new RegExp(`^${backup.import}`),
    JSON.stringify({ ...emptyBackup, ...RECORDS }),
  );
  await app.pressDialogButton(backup.replace);
  await app.getText(backup.imported).waitFor();

  await launchApp();
  await captureScreen('home');
  await app.pressButton(entries.earning.shortcut);
  await app.fillField(common.amount, '99999.99');
  await captureScreen('earning-form');
  await app.pressButtons(common.back, common.discardDialog.confirmLabel, messages.statistics.title);
  await captureScreen('report');

  for (const tab of ['entries', 'allocation', 'vehicle']) {
    await app.openTab(common.tabs[tab]);
    await captureScreen(tab);
  }
  await app.pressRow(LONG_NAME);
  await captureScreen('vehicle-detail');
}
