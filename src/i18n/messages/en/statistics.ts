import { formatCount } from '../../plural';

export const statistics = {
  title: 'Reports',
  period: 'Period',
  units: { week: 'Week', month: 'Month', year: 'Year' },
  versus: { week: 'vs week before', month: 'vs month before', year: 'vs year before' },
  previousPeriod: 'Previous period',
  nextPeriod: 'Next period',
  empty: {
    title: 'No entries in this period',
    message: 'Log your earnings to see which platform and which day pay best.',
  },
  perHour: 'Per hour',
  perDistance: { km: 'Per km', mi: 'Per mile' },
  margin: 'You kept',
  rateBasis: (label: string, loggedDayCount: number, workedDayCount: number): string =>
    `${label}: from ${loggedDayCount} of ${formatCount(workedDayCount, 'day', 'days')}`,
  needsHours: "Log a day's hours and earnings for an hourly rate.",
  needsDistance: 'Log its distance too for a rate by distance.',
  monthlyEarnings: 'Monthly earnings',
  byPlatform: 'Earnings by platform',
  byCategory: 'Expenses by category',
  bestWeekday: (weekday: string): string => `Best day: ${weekday}`,
  averageEarnings: (amount: string): string => `${amount} in earnings on average`,
  shareCsv: 'Share as a spreadsheet',
  csv: {
    date: 'Date',
    kind: 'Type',
    lookup: 'Platform or category',
    amount: 'Amount',
    currency: 'Currency',
    vehicle: 'Vehicle',
    note: 'Note',
    earning: 'Earning',
    expense: 'Expense',
  },
};
