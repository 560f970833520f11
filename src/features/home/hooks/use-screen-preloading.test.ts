import { screen } from '@testing-library/react-native';

import { buildBackupJson, importBackupFile } from '@test/backup-files';
import { buildEarning, buildPlatform } from '@test/builders';
import {
  advanceTime,
  fillField,
  flushUpdates,
  getField,
  openTab,
  pressButton,
} from '@test/interactions';
import { renderApp, resumeApp } from '@test/render-app';
import { openSettings } from '@test/settings-screen';

async function waitForPreloading() {
  await advanceTime(1_500);
  await flushUpdates();
}

async function addEarning(amount) {
  await pressButton('+ Earning');
  await fillField('Amount', amount);
  await pressButton('Save');
}

describe('the preloaded form', () => {
  it.each(['New earning', 'New expense'])('has "%s" mounted but hidden on Home', async (title) => {
    await renderApp({ records: {} });

    expect(screen.getByText(title, { includeHiddenElements: true })).not.toBeVisible();
  });

  it('unmounts the other kind when it opens', async () => {
    await renderApp({ records: {} });

    await pressButton('+ Expense');

    expect(screen.queryByText('New earning', { includeHiddenElements: true })).toBeNull();
  });

  it('asks before discarding the input of an expense', async () => {
    await renderApp({ records: {} });
    await pressButton('+ Expense');
    await fillField('Amount', '5');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeVisible();
  });

  it('is empty again after a save', async () => {
    await renderApp({ records: {} });
    await addEarning('25');
    await waitForPreloading();

    await pressButton('+ Earning');

    expect(getField('Amount')).toHaveDisplayValue('');
  });

  it('leaves the toast of the previous save showing', async () => {
    await renderApp({ records: {} });
    await addEarning('25');

    await waitForPreloading();

    expect(screen.getByRole('status')).toHaveTextContent('Earning saved');
  });

  it('has the new date when the app resumes on the next day', async () => {
    const device = await renderApp({ now: '2027-01-22T22:00:00', records: {} });
    device.clock.setNow('2027-01-23T08:00:00');
    await resumeApp(device);

    await addEarning('25');

    expect(device.listRows('earnings')).toMatchObject([{ date: '2027-01-23' }]);
  });

  it('keeps its input when the date changes after it has opened', async () => {
    const device = await renderApp({ now: '2027-01-22T23:59:00', records: {} });
    await pressButton('+ Earning');
    await fillField('Amount', '25');

    device.clock.setNow('2027-01-23T00:01:00');
    await resumeApp(device);

    expect(getField('Amount')).toHaveDisplayValue('25');
  });

  it('does not preselect a platform that was archived meanwhile', async () => {
    const platforms = [
      buildPlatform({ id: 'uber', name: 'Uber' }),
      buildPlatform({ id: 'lyft', name: 'Lyft' }),
    ];
    await openSettings({ records: { platforms } });
    await pressButton('Platforms');
    await pressButton('Uber');
    await pressButton('Archive');
    await openTab('Home');

    await pressButton('+ Earning');

    expect(screen.getByRole('radio', { name: 'Lyft' })).toBeChecked();
  });

  it('saves to an imported platform after an import', async () => {
    const device = await openSettings();
    const backupJson = buildBackupJson((backup) => {
      backup.platforms = [buildPlatform({ id: 'imported', name: 'Rappi' })];
      backup.earnings = [];
      backup.settings.locale = 'en-US';
    });
    await importBackupFile(device, backupJson);
    await openTab('Home');

    await addEarning('25');

    expect(device.listRows('earnings')).toMatchObject([{ platformId: 'imported' }]);
  });
});

describe('the preloaded Entries tab', () => {
  it('has its rows mounted but hidden on Home', async () => {
    await renderApp({ records: { earnings: [buildEarning()] } });

    await waitForPreloading();

    expect(screen.getByTestId('entry-row', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('does not crash Home again after Retry', async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ records: { earnings: [buildEarning({ date: '2027-01-1x' })] } });
    await waitForPreloading();

    await pressButton('Retry');
    await waitForPreloading();

    expect(screen.getByTestId('net-total')).toBeVisible();
  });

  it('lists an entry that was saved meanwhile', async () => {
    await renderApp({ records: {} });
    await waitForPreloading();
    await addEarning('25');

    await openTab('Entries');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/\+\$25\.00/);
  });
});
