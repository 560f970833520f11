export const home = {
  netSigns: { profit: 'Profit', zero: 'Break-even', loss: 'Loss' },
  todayEarnings: "Today's earnings",
  checkRide: 'Check a ride',
  readGuide: 'Read the getting started guide',
  target: {
    title: 'Daily goal',
    hint: 'What you aim to earn in a day, before expenses.',
    set: 'Set a goal',
    clear: 'Remove goal',
    amount: (amount: string): string => `Goal ${amount}`,
    remaining: (amount: string): string => `${amount} to go`,
    reached: 'Goal reached',
  },
};
