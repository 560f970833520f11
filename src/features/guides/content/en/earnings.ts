import type { Guide } from '../../guide';

export const earnings: Guide = {
  title: 'Maximizing earnings',
  summary: 'Peak times, more apps, better rides',
  actionLabel: 'Check a ride',
  body: `
## Count the whole trip
An offer shows what you get, not what it costs you. Add the way to the pickup, the wait, and the
way back if you will end up far from the next order.

> ### Example
> Your costs are $0.30 a km. One offer pays $9 for 6 km and 20 minutes: you keep $7.20, or
> **$21.60 an hour**. Another pays $16 for 20 km and 40 minutes: you keep $10, or **$15 an hour**.
> The smaller offer is the better one.

## Set a minimum before you start
You get a few seconds to decide, so do the math at home. Put some typical offers into Ride check
and settle on two numbers: the least you take per km, and the least you take for any trip.

- Know your cost per km
- Raise your minimum when it is busy, and lower it when it is quiet
- Count the wait at the restaurant
- Check whether your acceptance rate affects your perks before you decline a lot

Waiting also costs money. If you sit for half an hour between offers, your minimum is too high for
that hour or that spot.

## Work the peaks
Food orders cluster around lunch and dinner. Rides cluster around the commute, weekend nights,
flights and the end of big events. Paydays and rain lift both, though rain also slows you down and
raises the risk.

Two short shifts on the peaks often leave more than one long shift through the quiet afternoon.
Your city has its own pattern, so test one change for two weeks. Reports shows your best weekday.
Take your day off on the weakest one.

## Use more than one app
Keep two apps on while you wait. When you accept on one, pause the other, and switch it back on
near the drop-off. That fills the gaps without making anyone late. Carrying orders from two apps
in different directions is how drivers lose ratings and accounts.

Log each payout under its platform. After a month you will see which one deserves your best hours.

## Do the math on bonuses
Divide a bonus by the extra trips it needs. $30 for 5 trips more than usual adds $6 to each. The
same $30 for 20 more trips adds only $1.50, which won't turn a bad offer into a good one. And
don't drive across town to a surge: it is often gone when you arrive, and the distance is yours to
pay.
`,
};
