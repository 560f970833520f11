export const more = {
  moneySection: 'Your money',
  statistics: 'Week, month and year',
  rideCheck: 'See what an offer really pays',
  recurringExpenses: 'Rent, insurance, phone plan',
  learnSection: 'Learn and connect',
  guides: 'Six short reads, all offline',
  community: 'Talk with other drivers',
  settings: 'Theme, currency, backup',
  privacy: 'No account. No tracking.',
};
