import { screen } from '@testing-library/react-native';

import { buildBackupJson, importBackupFile, pickBackupFile } from '@test/backup-files';
import { buildEarning } from '@test/builders';
import { dumpDatabase } from '@test/database';
import { getButton, openTab, pressButton } from '@test/interactions';
import { restartApp, resumeApp } from '@test/render-app';
import { openSettings } from '@test/settings-screen';

let device;
let originalData;

beforeEach(async () => {
  device = await openSettings({
    now: '2027-01-23T22:30:00',
    records: { earnings: [buildEarning(), buildEarning()] },
  });
  originalData = dumpDatabase(device.connection);
});

describe('Export', () => {
  it('names the file with the local date', async () => {
    await pressButton('Export');

    expect(device.files.sharedFiles).toMatchObject([{ name: 'netlane-backup-2027-01-23.json' }]);
  });

  it('says that the export started', async () => {
    await pressButton('Export');

    expect(screen.getByText('Last started today')).toBeVisible();
  });

  it('shows no success toast', async () => {
    await pressButton('Export');

    expect(screen.queryByRole('status')).toBeNull();
  });

  it('is disabled while the share sheet is open', async () => {
    jest.spyOn(device.files, 'shareFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Export');

    expect(getButton('Export')).toBeDisabled();
  });

  it('shows an error when sharing fails', async () => {
    jest.spyOn(device.files, 'shareFile').mockRejectedValue(new Error('Injected share failure'));

    await pressButton('Export');

    expect(screen.getByRole('status')).toHaveTextContent(/Couldn't share the file/);
  });

  it('deletes the exported file at the next start', async () => {
    await pressButton('Export');

    await restartApp(device);

    expect(device.files.sharedFiles).toEqual([]);
  });
});

describe('Import', () => {
  it('shows nothing when the picker is cancelled', async () => {
    await pressButton('Import');

    expect(screen.queryByText(/invalid|Replace all|Couldn't/)).toBeNull();
  });

  it('refuses a file over 64 MB', async () => {
    device.files.pickedFile = { content: buildBackupJson(), sizeBytes: 64 * 1024 * 1024 + 1 };

    await pressButton('Import');

    expect(screen.getByText('The file is larger than 64 MB.')).toBeVisible();
  });

  it('warns with the date of the file and both record counts', async () => {
    await pickBackupFile(device, buildBackupJson());

    expect(screen.getByText(/replaced by the backup from Jan 20, 2027/)).toBeVisible();
    expect(screen.getByRole('row', { name: 'Earnings' })).toHaveTextContent(/Earnings\s*2\s*1/);
  });

  it('changes nothing when the warning is cancelled', async () => {
    await pickBackupFile(device, buildBackupJson());

    await pressButton('Cancel');

    expect(dumpDatabase(device.connection)).toEqual(originalData);
  });

  it('changes nothing when the restore point cannot be written', async () => {
    jest
      .spyOn(device.files, 'writeDocument')
      .mockRejectedValue(new Error('Injected write failure'));

    await importBackupFile(device, buildBackupJson());

    expect(dumpDatabase(device.connection)).toEqual(originalData);
  });
});

describe('after an import', () => {
  beforeEach(() => importBackupFile(device, buildBackupJson()));

  it('shows the records of the file in its currency', async () => {
    await openTab('Home');

    expect(screen.getByTestId('net-total')).toHaveTextContent('€110.00');
  });

  it('restores the previous data with Undo last import', async () => {
    await pressButton('Undo last import');
    await pressButton('Replace');

    expect(dumpDatabase(device.connection)).toEqual(originalData);
  });

  it('keeps the restore point when a second import fails', async () => {
    device.clock.setNow('2027-01-23T22:31:00');
    device.connection.failNextStatement(/INSERT INTO earnings/);
    await importBackupFile(device, buildBackupJson());

    await pressButton('Undo last import');
    await pressButton('Replace');

    expect(dumpDatabase(device.connection)).toEqual(originalData);
  });

  it.each([
    ['2027-01-24T22:29:00', 1],
    ['2027-01-24T22:30:00', 0],
  ])('at %s, keeps and offers %i restore points', async (now, expectedCount) => {
    device.clock.setNow(now);

    await resumeApp(device);

    expect(device.files.documents.size).toBe(expectedCount);
    expect(screen.queryAllByText('Undo last import')).toHaveLength(expectedCount);
  });
});
