import type { Guide } from '../../guide';

export const safety: Guide = {
  title: 'Safety and service',
  summary: 'Get home safe, keep your rating',
  actionLabel: 'Set a service reminder',
  body: `
## Two minutes before you start
- Tires look full and have no cuts
- Brakes feel firm, and every light works
- The phone is in its mount, with voice directions on
- Someone knows your area and when you plan to stop

On the road, leave three seconds to the vehicle ahead, and more in rain. Read offers and use
Netlane only while you are stopped. On two wheels, fasten the helmet, stay out of blind spots and
treat wet paint as ice. No bonus pays for a week off work.

## Stop before you are tired
Take a break out of the seat about every two hours. Heavy eyelids, a missed turn or not
remembering the last few blocks mean that the shift is over. Coffee and loud music don't replace
sleep. Decide your finishing time before you start, and keep to it even when you are short of the
day's goal.

## Look after yourself
Confirm the passenger's name before you unlock. At night, stop under a light with room to pull
away, and carry little cash. If a pickup feels wrong, leave and report it in the app. In a
robbery, hand everything over. A phone can be replaced, and an exported backup brings your records
back.

## Know the usual scams
- Never give a password or login code to a caller, even one who knows your order and says they are
  support
- Confirm a transfer in your own bank app, not on the customer's screen
- Refuse to buy gift cards or to refund an overpayment
- Keep trips in the app, where there is a record and any cover applies

## After a crash
1. Get out of the traffic if you can, and turn on the hazard lights.
2. Call emergency services if anyone is hurt. Don't move an injured person or take off their
   helmet.
3. Photograph the vehicles, the plates and the street.
4. Take the other driver's details and a witness's number.
5. Tell the platform and your insurer that day, and see a doctor even if you feel fine.

## Earn the rating
Greet people by name, drive smoothly and keep the vehicle clean. Check the order number, keep
drinks upright and read the delivery note before you arrive. When you are held up, send one short
message: people forgive a delay more easily than silence. If a customer gets angry, stay brief and
polite, and tell support what happened before they do.
`,
};
