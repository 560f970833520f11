import { formatCount } from '../../plural';

export const backup = {
  title: 'Backup',
  export: 'Export',
  exportHint: 'Keep a copy away from this phone',
  exporting: 'Preparing the file…',
  lastExport: (daysAgo: number): string =>
    daysAgo <= 0 ? 'Last started today' : `Last started ${formatCount(daysAgo, 'day', 'days')} ago`,
  import: 'Import',
  importHint: 'Replaces everything on this phone',
  checking: 'Checking the file…',
  importing: 'Importing…',
  invalidFile: 'Backup file is invalid or from a newer version',
  replaceTitle: 'Replace all your data?',
  replaceMessage: (date: string): string =>
    `All current data will be replaced by the backup from ${date}. You can undo this for 24 hours.`,
  replace: 'Replace',
  counts: {
    phone: 'Phone',
    file: 'Backup',
    earnings: 'Earnings',
    expenses: 'Expenses',
    vehicles: 'Vehicles',
    serviceRecords: 'Services',
    reminders: 'Reminders',
  },
  imported: 'Backup restored',
  importFailed: "Couldn't import. Nothing was changed. Check your phone's free space.",
  settingsFailed: 'Your records were restored, but check your currency and other settings.',
  undo: 'Undo last import',
  undoHint: 'Available for 24 hours',
  prompt: {
    message: 'Your records are only on this phone. Export a backup in case it is lost.',
    export: 'Export backup',
    dismiss: 'Not now',
  },
};
