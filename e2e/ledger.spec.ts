import { expect } from '@playwright/test';

import { test } from './app-page';

test.beforeEach(({ app }) => app.launchApp());

test('keeps the entries after a reload', async ({ app, page }) => {
  await app.addEntry('+ Earning', '150.00', 'Platform A');
  await app.addEntry('+ Expense', '200.00', 'Fuel');
  await expect(page.getByTestId('net-total')).toHaveText('−$50.00');

  await page.reload();

  await expect(page.getByTestId('net-total')).toHaveText('−$50.00');
});

test('updates the net when an entry is edited', async ({ app, page }) => {
  await app.addEntry('+ Expense', '200.00', 'Fuel');

  await app.openTab('Entries');
  await app.pressButton(/Fuel/);
  await app.fillField('Amount', '150');
  await app.pressButton('Save');
  await app.openTab('Home');

  await expect(page.getByTestId('net-total')).toHaveText('−$150.00');
});

for (const shortcut of ['+ Earning', '+ Expense']) {
  test(`focuses the amount when ${shortcut} opens its preloaded form`, async ({ app, page }) => {
    await expect(page.getByLabel('Amount')).toHaveCount(2);

    await app.pressButton(shortcut);

    await expect(page.getByLabel('Amount')).toBeFocused();
  });
}

test('closes a sheet whose header is dragged down', async ({ app, page }) => {
  await app.pressButton('Set a goal');
  const header = app.getControl('heading', 'Daily goal');
  const { x, y } = await header.boundingBox();

  await header.hover();
  await page.mouse.down();
  await page.mouse.move(x, y + 150, { steps: 10 });
  await page.mouse.up();

  await expect(header).toBeHidden();
});

test('clears an inline error once the amount is corrected', async ({ app, page }) => {
  await app.pressButton('+ Expense');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter an amount.');

  await app.fillField('Amount', '5');

  await expect(page.getByRole('alert')).toBeHidden();
});

test('totals a week of amounts typed in mixed notations', async ({ app, page }) => {
  const amounts = ['32', '18,4', '$27.35', ' 9.99 ', '1,204.10', '.5', '41.'];
  await app.pressButton('+ Expense');

  for (const [index, amount] of amounts.entries()) {
    await expect(app.getControl('textbox', 'Amount')).toBeFocused();
    await page.keyboard.type(amount);
    await app.selectOption(/Other date|Jan/);
    await app.pickDate(`2027-01-${11 + index}`);
    await app.pressButton('Save and add another');
    await expect(app.getControl('textbox', 'Amount')).toBeEmpty();
  }
  await app.pressButton('Back');

  await expect(page.getByTestId('expenses-total')).toHaveText('$1,333.34');
});
