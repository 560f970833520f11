import { expect } from '@playwright/test';

import { test } from './app-page';

function parseRecords(json) {
  return { ...JSON.parse(json), exportedAt: null };
}

test.beforeEach(async ({ app }) => {
  await app.launchApp('?seed=sample');
  await app.openTab('More');
  await app.pressButton(/^Settings/);
});

test('an import restores a deleted vehicle exactly', async ({ app }) => {
  const originalJson = await app.downloadFile(/^Export/);
  await app.openTab('Vehicle');
  await app.pressButton('Edit');
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.getText('No vehicle yet')).toBeVisible();

  await app.openTab('More');
  await app.uploadFile(/^Import/, originalJson);
  await app.pressDialogButton('Replace');
  await expect(app.getText('Backup restored')).toBeVisible();

  expect(parseRecords(await app.downloadFile(/^Export/))).toEqual(parseRecords(originalJson));
});

test('invalid JSON shows the error and changes nothing', async ({ app }) => {
  const originalJson = await app.downloadFile(/^Export/);

  await app.uploadFile(/^Import/, 'This is not JSON');

  await expect(app.getText('Backup file is invalid or from a newer version')).toBeVisible();
  await app.pressDialogButton('OK');
  expect(parseRecords(await app.downloadFile(/^Export/))).toEqual(parseRecords(originalJson));
});
