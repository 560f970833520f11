import { screen } from '@testing-library/react-native';

import { importBackupFile, pickBackupFile } from '@test/backup-files';
import {
  buildEarning,
  buildExpense,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
} from '@test/builders';
import { dumpDatabase } from '@test/database';
import { openTab, pressButton } from '@test/interactions';
import { openSettings } from '@test/settings-screen';

let device;
let originalData;

beforeEach(async () => {
  device = await openSettings({
    records: {
      vehicles: [buildVehicle({ odometerKm: 14_600 })],
      earnings: [buildEarning({ amountCents: 15_000 })],
      expenses: [buildExpense({ amountCents: 15_000, vehicleId: 'honda' })],
      serviceRecords: [
        buildServiceRecord({ odometerKm: 12_300 }),
        buildServiceRecord({ odometerKm: 14_600 }),
      ],
      reminders: [
        buildReminder(),
        buildReminder({ id: 'chain', dueDate: null, dueOdometerKm: 15_000, status: 'due' }),
      ],
    },
  });
  originalData = dumpDatabase(device.connection);
});

describe('export, delete the vehicle, then import', () => {
  beforeEach(async () => {
    await pressButton('Export');
    await openTab('Vehicle');
    await pressButton('Edit');
    await pressButton('Delete');
    await pressButton('Delete');
    await openTab('More');
    await importBackupFile(device, device.files.sharedFiles[0].content);
  });

  it('restores all records exactly', () => {
    expect(dumpDatabase(device.connection)).toEqual(originalData);
  });

  it('reschedules the reminders', () => {
    expect(device.notifier.scheduled).toMatchObject([
      { title: 'Oil change', fireAt: new Date('2027-02-07T09:00:00') },
    ]);
  });
});

it('invalid JSON shows the error and changes nothing', async () => {
  await pickBackupFile(device, 'This is not JSON');

  expect(screen.getByText('Backup file is invalid or from a newer version')).toBeVisible();
  expect(dumpDatabase(device.connection)).toEqual(originalData);
});
