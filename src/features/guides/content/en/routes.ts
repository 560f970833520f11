import type { Guide } from '../../guide';

export const routes: Guide = {
  title: 'Routes and navigation',
  summary: 'Drive less with nobody paying',
  actionLabel: 'Log hours and distance',
  body: `
## Count the empty distance
The way to the pickup, the way back and every lap around the block are usually unpaid. They burn
the same fuel and wear the same tires as a paid trip.

Reset your trip meter when you leave home. At night, compare it with the distance that the apps
paid for. The difference is your empty distance, and it is the easiest cost to cut.

> ### Example
> You drive 150 km and 90 are paid, so 60 are empty. At $0.30 a km, they cost $18 a day. Cut them
> to 40 km and you save $6 a day, or **$132 in 22 working days**.

## Wait parked, and in the right place
Cruising rarely brings an offer sooner. Pick a legal, well-lit spot, switch the engine off and let
the work come to you.

- For deliveries, wait between several restaurants, not in front of one
- For rides, start near homes in the morning and near offices late in the afternoon
- Stay a block from a big event, on the side where traffic gets out
- Keep three spots in mind, and move to the nearest after 15 quiet minutes

When a trip takes you far out, wait a few minutes there before you head back. If your app has a
destination filter, save it for that return and for the way home.

## Download the map
On Wi-Fi, save an offline map of your whole work area. Navigation then keeps going where the
signal drops, and uses less data. Live traffic still needs a connection.

Turn on voice directions, and set the right vehicle type so that you aren't sent down a road you
can't use. Look at the whole route before you move. Ten seconds is enough to spot a toll, a bridge
or an entrance on the wrong side of a divided road.

## Batch only along the same line
A second order is worth it when the pickups are close and the drop-offs lie in the same direction.
Judge it by what it adds: the extra pay against the extra distance and minutes. If it makes the
first customer's food late, the rating costs more than the order pays.

## Learn one area well
A map doesn't know which mall takes ten minutes to walk through, which kitchen is always behind,
or where you can stop without a ticket. Work the same few neighborhoods until you do. Log your
distance every day, then watch your net per km in Reports. When it rises, your routes are getting
better.
`,
};
