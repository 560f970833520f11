import type { Guide } from '../../guide';

export const banks: Guide = {
  title: 'Digital banks',
  summary: 'Stop paying account fees',
  actionLabel: "Split today's earnings",
  body: `
## Find the fees you really pay
Drivers move small amounts often, so a fee per transaction hurts more than it seems. Go through
last month's statement and your platforms' payout pages, and add up:

- The monthly fee, and the balance needed to avoid it
- Instant cash-outs and transfers
- Cash withdrawals and deposits
- Overdraft charges and card fees

> ### Example
> A $10 monthly fee and 20 instant cash-outs at $1 each come to $30 a month. A free account and
> the free weekly payout would save you **$360 a year**.

## Look for a low-fee account
Many digital banks charge no monthly fee, and ordinary banks often have a plain account that they
don't advertise. In the United States, free checking is widely offered. In the European Union,
residents have the right to a basic account, though it isn't always free.

Read the fee table, not the ad. Check that your platforms can pay into the account, that there is
a way to deposit cash, and that you can reach a person if your card is blocked on a Saturday
night. Keep the old account open until the first payout lands in the new one.

## Check that your money is insured
Deposit insurance pays you back if the bank fails. In the United States, the FDIC covers $250,000
per depositor per bank. In the European Union, the cover is €100,000 per person per bank.

An app that is not a bank is not itself insured. Find the name of the bank that holds the money,
and look it up on the deposit insurer's own site. That site also has the current limit.

## Keep the buckets apart
Money for tires looks like spending money when it all sits in one balance. Use one account for
work and another for home. If your bank has sub-accounts, name them after the buckets in
Allocation.

1. At the end of the day, open Allocation.
2. Leave the fuel share in the work account.
3. Move the maintenance, pension, vacation and savings shares to their own places.
4. Pay yourself the profit.

With the default split, a $200 day gives $50 to fuel, $20 to maintenance, $10 to pension, $10 to
vacation and $20 to savings. The other $90 is yours.

## Protect the phone on your dashboard
It spends the day unlocked and in plain sight. Give your bank app its own lock, set a low daily
transfer limit, and keep your savings in an account that isn't on your work phone.
`,
};
