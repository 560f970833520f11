export const recurringExpenses = {
  title: 'Fixed costs',
  empty: {
    title: 'No fixed costs yet',
    message: 'Add a rental, insurance or a phone plan once, and it is logged for you every time.',
  },
  monthlyAverage: 'In an average month',
  footnote: 'Each one is added to your expenses on its date.',
  nextOn: (date: string): string => `next on ${date}`,
  add: 'Add fixed cost',
  newTitle: 'New fixed cost',
  editTitle: 'Edit fixed cost',
  commonNames: ['Vehicle rental', 'Insurance', 'Phone plan'],
  frequency: 'Repeats',
  frequencies: { weekly: 'Weekly', monthly: 'Monthly' },
  firstPayment: {
    label: 'First payment',
    hint: 'Payments up to today are added to your expenses right away.',
  },
  nextPayment: {
    label: 'Next payment',
    hint: 'Changes apply from this payment on. Past expenses stay as they are.',
  },
  dateTooEarly: (date: string): string => `Choose ${date} or later.`,
  pastPayments: {
    title: 'Add past payments?',
    message: (count: number, total: string): string =>
      `This adds ${count} expenses, ${total} in total.`,
    confirmLabel: 'Add them',
  },
  saved: 'Fixed cost saved',
  deleteMessage: 'It stops repeating. The expenses it already added stay.',
  deleted: 'Fixed cost ended',
  syncFailed: "Couldn't add your fixed costs. They will be added the next time you open the app.",
};
