export const common = {
  appName: 'Netlane',
  tabs: {
    home: 'Home',
    entries: 'Entries',
    allocation: 'Allocation',
    vehicle: 'Vehicle',
    more: 'More',
  },
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  amount: 'Amount',
  date: 'Date',
  name: 'Name',
  note: 'Note (optional)',
  today: 'Today',
  yesterday: 'Yesterday',
  otherDate: 'Other date',
  chooseDate: 'Choose a date',
  chartSummary: (title: string, total: string, highest: string): string =>
    `${title}. Total: ${total}. Highest: ${highest}.`,
  writeFailed: "Couldn't save. Check your phone's free space and try again.",
  readFailure: { title: "Couldn't load your records", message: 'They are still on this phone.' },
  discardDialog: {
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  failures: {
    crash: {
      title: 'Something went wrong',
      message: 'Netlane ran into a problem. Everything you saved is still on this phone.',
    },
    startup: {
      title: "Couldn't open your records",
      message: 'Nothing was erased. Check that your phone has free space, then try again.',
    },
    newerDatabase: {
      title: 'Update Netlane',
      message:
        'Your records were saved by a newer version. Update the app to open them. Nothing was changed.',
    },
  },
};
