import { expect, test as baseTest, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Drives the preview by role and label. Inactive screens stay in the DOM, and roles skip them. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** `localTime` is in the time zone of `PHONE_OPTIONS`. The clock keeps running from there. */
  async setClock(localTime) {
    await this.page.clock.setSystemTime(`${localTime}-03:00`);
  }

  async launchApp(query = '', localTime = '2027-01-23T14:00:00') {
    await this.setClock(localTime);
    await this.page.goto(`/${query}`);
    await this.page.getByTestId('net-total').waitFor({ state: 'attached' });
  }

  /** A sheet or dialog comes last in the DOM, so its control wins over one of the same name. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressButton(name) {
    await this.getControl('button', name).click();
  }

  async pressButtons(...names) {
    for (const name of names) await this.pressButton(name);
  }

  /** The accessible name of a row is its title, followed by its subtitle and value. */
  async pressRow(title) {
    await this.pressButton(new RegExp(`^${title}`));
  }

  async scrollToText(text) {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async pressDialogButton(name) {
    await this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  /** Presses a button, and returns the text of the file that it downloads. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return readFile(await download.path(), 'utf8');
  }

  /** Presses a button, and answers the file chooser that it opens. */
  async uploadFile(buttonName, text) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles({
      name: 'backup.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    });
  }

  async selectOption(name) {
    await this.getControl('radio', name).click();
  }

  async openTab(name) {
    await this.getControl('tab', name).click();
  }

  async fillField(label, text) {
    await this.getControl('textbox', label).fill(text);
  }

  async pickDate(date) {
    const input = this.page.locator('input[type=date]');
    await input.fill(date);
    await input.press('Enter');
  }

  async addEntry(shortcut, amount, lookupName) {
    await this.pressButton(shortcut);
    await this.fillField('Amount', amount);
    await this.pressButton(/^Add (platform|category)$/);
    await this.fillField('Name', lookupName);
    await this.pressButton('Add');
    await expect(this.getControl('radio', lookupName)).toBeChecked();
    await this.pressButton('Save');
  }
}

/** Provides `app`, and fails a test that logs a warning or an error in the browser console. */
export const test = baseTest.extend<{ app: AppPage }>({
  async app({ page }, provideFixture) {
    const consoleMessages = [];
    page.on('pageerror', (error) => consoleMessages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) consoleMessages.push(message.text());
    });

    await provideFixture(new AppPage(page));

    expect(consoleMessages).toEqual([]);
  },
});
