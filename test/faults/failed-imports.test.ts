import { screen } from '@testing-library/react-native';

import { buildBackupJson, importBackupFile, pickBackupFile } from '@test/backup-files';
import { buildEarning, buildReminder, buildVehicle } from '@test/builders';
import { dumpDatabase, listIndexes } from '@test/database';
import { pressButton } from '@test/interactions';
import { openSettings } from '@test/settings-screen';

const records = {
  earnings: [buildEarning()],
  vehicles: [buildVehicle()],
  reminders: [buildReminder()],
};

function captureState({ connection, storage, notifier, files }) {
  return {
    data: dumpDatabase(connection),
    indexes: listIndexes(connection),
    settings: [...storage.values],
    notifications: [...notifier.scheduled],
    documents: [...files.documents],
  };
}

/** Runs an import without faults, and counts its statements from "Replace" through COMMIT. */
async function countImportStatements() {
  const device = await openSettings({ records });
  await pickBackupFile(device, buildBackupJson());
  const firstIndex = device.connection.statements.length;
  await pressButton('Replace');
  screen.unmount();
  return device.connection.statements.indexOf('COMMIT', firstIndex) - firstIndex + 1;
}

it('changes nothing when any one statement of an import fails', async () => {
  const statementCount = await countImportStatements();
  const device = await openSettings({ records });
  const expectedState = captureState(device);

  for (let index = 0; index < statementCount; index += 1) {
    await pickBackupFile(device, buildBackupJson());
    device.connection.failNextStatement(/./, index);
    await pressButton('Replace');

    expect(captureState(device)).toEqual(expectedState);
  }
  expect(statementCount).toBeGreaterThan(20);
});

it('tells the driver that a failed import changed nothing', async () => {
  const device = await openSettings({ records });
  device.connection.failNextStatement(/COMMIT/);

  await importBackupFile(device, buildBackupJson());

  expect(screen.getByRole('status')).toHaveTextContent(/Nothing was changed/);
});
