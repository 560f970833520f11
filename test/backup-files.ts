import minimalBackup from './fixtures/minimal-backup.json';
import { pressButton } from './interactions';

/** Returns the JSON of a backup with only the required fields, after `editBackup` has mutated it. */
export function buildBackupJson(editBackup = () => {}) {
  const backup = structuredClone(minimalBackup);
  editBackup(backup);
  return JSON.stringify(backup, null, 2);
}

export async function pickBackupFile(device, content) {
  device.files.pickedFile = { content };
  await pressButton('Import');
}

export async function importBackupFile(device, content) {
  await pickBackupFile(device, content);
  await pressButton('Replace');
}
