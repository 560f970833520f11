import { expect } from '@playwright/test';

import { test } from './app-page';

test.beforeEach(({ app }) => app.launchApp());

test('splits 100.01 by the default percentages', async ({ app, page }) => {
  await app.addEntry('+ Earning', '100.01', 'Platform A');

  await app.openTab('Allocation');

  await expect(page.getByTestId(/^bucket-/)).toHaveText([
    '$25.00',
    '$10.00',
    '$5.00',
    '$5.00',
    '$10.00',
    '$45.01',
  ]);
});

test('enables Save only at a total of 100', async ({ app, page }) => {
  await app.openTab('Allocation');
  await app.pressButton('Edit percentages');

  await app.fillField('Fuel', '30');
  await expect(page.getByTestId('percent-total')).toHaveText('105%');
  await expect(app.getControl('button', 'Save')).toBeDisabled();

  await app.fillField('Profit', '40');
  await expect(app.getControl('button', 'Save')).toBeEnabled();
});
