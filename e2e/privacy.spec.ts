import { expect } from '@playwright/test';

import { test } from './app-page';

test('requests nothing but its own static files', async ({ app, baseURL, context }) => {
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await app.launchApp('?seed=sample');
  await app.addEntry('+ Earning', '25', 'Uber');
  for (const tab of ['Entries', 'Allocation', 'Vehicle', 'More']) await app.openTab(tab);
  for (const row of [/^Reports/, /^Ride check/, /^Fixed costs/, /^Guides/, /^Community/]) {
    await app.pressButton(row);
    await app.pressButton('Back');
  }
  await app.pressButton(/^Settings/);
  await app.uploadFile(/^Import/, await app.downloadFile(/^Export/));
  await app.pressDialogButton('Replace');
  await app.getText('Backup restored').waitFor();

  const ownFile = new RegExp(`^GET ${baseURL}/(\\?seed=sample|(_expo|assets)/[^?]+)$`);
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});

test('saves an entry with the network off', async ({ app, context, page }) => {
  await app.launchApp();
  await context.setOffline(true);

  await app.addEntry('+ Earning', '25', 'Uber');

  await expect(page.getByTestId('net-total')).toHaveText('$25.00');
});

test('opens a guide with the network off', async ({ app, context }) => {
  await app.launchApp();
  await context.setOffline(true);

  await app.pressButton('Read the getting started guide');

  await expect(app.getControl('heading', 'Get your papers ready')).toBeVisible();
});
