import { expect } from '@playwright/test';

import { test } from './app-page';

async function addService(app, odometer, cost) {
  await app.pressButton('Add service');
  await app.pressButton('Brakes');
  await app.fillField('Odometer', odometer);
  await app.fillField('Cost', cost);
  await app.pressButton('Save');
}

test.beforeEach(async ({ app, page }) => {
  await app.launchApp('', '2027-01-23T08:00:00');
  await app.openTab('Vehicle');
  await app.pressButton('Add vehicle');
  await app.fillField('Name', 'Honda CG 160');
  await app.fillField('Odometer', '10,000');
  await app.pressButton('Save');
  await page.getByTestId('odometer').waitFor();
});

test('a service record raises the odometer', async ({ app, page }) => {
  await addService(app, '12,300', '80.00');

  await expect(page.getByTestId('odometer')).toHaveText('12,300');
  await expect(page.getByTestId('lifetime-cost')).toHaveText('$80.00');
});

test('an odometer reminder becomes due on Home', async ({ app, page }) => {
  await app.pressButton('Add reminder');
  await app.pressButton('Oil change');
  await app.fillField('Due odometer', '15000');
  await app.pressButton('Save');

  await addService(app, '14600', '0');
  await app.openTab('Home');

  await expect(page.getByTestId('next-reminder')).toHaveText(/Oil change.*Due/);
});

test('a notification opens the vehicle detail', async ({ app }) => {
  await app.pressButton('Add reminder');
  await app.fillField('Title', 'Insurance');
  await app.pressButton(/^Due date/);
  await app.pickDate('2027-01-26');
  await app.pressButton('Save');
  await app.openTab('Home');

  await app.setClock('2027-01-23T09:01:00');
  await app.pressButton(/Due on Tue, Jan 26/);

  await expect(app.getControl('heading', 'Honda CG 160')).toBeVisible();
});
