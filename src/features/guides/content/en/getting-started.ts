import type { Guide } from '../../guide';

export const gettingStarted: Guide = {
  title: 'Getting started',
  summary: 'Documents, gear and your first week',
  actionLabel: 'Add an earning',
  body: `
## Get your papers ready
Approval is quicker when every photo is sharp and every name matches. Before you apply, gather:

- A valid license for your vehicle, with any endorsement that paid work needs where you live
- The vehicle's registration, and its inspection if your city asks for one
- Insurance that covers deliveries or passengers. Many personal policies don't, so ask for the
  answer in writing
- A bank account in your own name

Each of these expires. Add the dates as reminders under Vehicle, because a platform can block you
the day a document runs out.

## Buy only what the first week needs
Start with a solid phone mount, a charger, a spare cable and a water bottle. Couriers add an
insulated bag and rain gear. On two wheels, a certified helmet, gloves and something reflective
come before anything else.

Don't finance a vehicle for work you haven't tried. Use the one you have, or rent for a short
time, until a month of your own records shows what is left after costs.

## Choose two platforms
Ask drivers in your area which apps are busy, and sign up for two. Learn one first, and keep the
other for slow hours or a blocked account. Compare what each shows before you accept an offer,
when it pays, and what an early cash-out costs.

Pay weeks don't always match the calendar. Uber's starts on Monday at 4:00 AM. If you work nights,
set **My day ends at** in Settings so that one shift stays on one date.

## Register as self-employed
In most places you work for yourself, so tax and pension payments are your job. Look up how to
register on your tax authority's own site before you pay anyone to do it. Find out when payments
fall due and which records you must keep. Set that money aside from your first payout.

## Your first week
1. Work short shifts, in daylight, in streets you know.
2. Log every payout and every expense as it happens.
3. Note your hours and distance at the end of each day.
4. Try one lunch peak and one evening peak.
5. On Sunday, look at the net, not at the payouts.

> ### Example
> The apps pay you $600 for 30 hours, which looks like $20 an hour. Fuel took $110, food $40 and
> upkeep $30. You kept $420, or **$14 an hour** before tax.

That second figure is the one to compare with other work, and the one to improve next week.
`,
};
