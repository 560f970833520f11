export const home = {
  netSigns: { profit: 'Profit', zero: 'Break-even', loss: 'Loss' },
  todayEarnings: "Today's earnings",
  readGuide: 'Read the getting started guide',
};
