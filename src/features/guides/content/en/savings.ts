import type { Guide } from '../../guide';

export const savings: Guide = {
  title: 'Daily savings',
  summary: 'Food, fuel and mobile data',
  actionLabel: 'See where your money goes',
  body: `
## Small costs repeat
To earn more you have to drive more, and that has its own cost. What you save, you keep in full.
Log every expense for one week, even a coffee, then open Reports and start with the biggest
category you can change.

## Bring your own food
Cook a little extra at dinner and pack it with an ice pack, away from customers' orders. Fill a
large bottle before you leave. Buy fruit, nuts or crackers at the supermarket, where they cost far
less than at a gas station.

> ### Example
> Lunch and a drink on the road cost $12. From home, they cost $4. Bring them four days a week and
> you save $32 a week, or **$1,600 in 50 weeks**.

Eat before the peak. Hunger in the middle of it costs you both an expensive snack and the best
offers of the day.

## Pay only for the data you use
Look up last month's data use in your phone's settings before you choose a plan. Driver apps and
maps use little next to video.

- Download maps, music and podcasts on Wi-Fi
- Turn off video autoplay and automatic downloads in group chats
- Let apps update and photos upload only on Wi-Fi
- Compare prepaid plans, but put coverage first: no signal means no offers

## Burn less fuel
Accelerate gently, look far ahead and roll up to red lights. Switch the engine off while you wait,
and take out whatever you carry for no reason. Check the tire pressure every week with the tires
cold, since soft tires use more fuel and wear out sooner.

Fill up at a station you trust that is already on your way. A detour to save a few cents usually
burns the saving. If you often need more fuel for the same distance, have the vehicle checked.

## Service it before it breaks
Stop-and-go work counts as severe use, so follow that schedule in your owner's manual. It comes
before these rough guides:

- Small motorcycle oil: up to 6,000 km or six months, sooner under heavy use
- Chain: lubricate every 500 km and after rain, and inspect every 1,000 km
- Car oil: every 8,000 to 12,000 km, or once a year
- Car brake fluid: every 2 to 3 years

A breakdown costs the repair plus the days you can't work. Set a repeating reminder for each item,
and the next one appears when you mark it done.
`,
};
