export const rideCheck = {
  title: 'Ride check',
  pay: 'Pay',
  duration: 'Time',
  hint: 'Include the drive to the pickup.',
  net: 'You keep',
  hourlyRate: 'This ride, per hour',
  average: 'Your average',
  aboveAverage: 'Above your average',
  belowAverage: 'Below your average',
  loss: 'Costs more than it pays',
  needsRide: "Enter the offer's pay, distance and time.",
  needsHours: 'Log your hours on Home to compare with your own average.',
  cost: {
    title: { km: 'Your cost per km', mi: 'Your cost per mile' },
    missing:
      'Enter an estimate to start. Once you log your distance on 5 days, Netlane can work it out from your expenses.',
    enter: 'Enter my cost',
    fromHistory: 'From your last 90 days',
    custom: 'Set by you',
    hint: 'Count fuel, upkeep and fixed costs: what you spend in a month, divided by the distance you drive.',
    clear: 'Use my records instead',
  },
};
