import { calculateChangePercent, calculateMarginPercent, findBestWeekday } from './indicators';

it.each([
  [10_800, 10_000, 8],
  [-5_000, 10_000, -150],
  [10_000, 0, null],
  [10_000, -1, null],
])('the change to %i from %i is %s percent', (netCents, previousNetCents, expectedPercent) => {
  expect(calculateChangePercent(netCents, previousNetCents)).toBe(expectedPercent);
});

it.each([
  [7_400, 10_000, 74],
  [-500, 10_000, 0],
  [-500, 0, null],
])('the margin of %i on %i is %s percent', (netCents, earningsCents, expectedPercent) => {
  expect(calculateMarginPercent({ netCents, earningsCents })).toBe(expectedPercent);
});

it('ranks weekdays by their average, not their total', () => {
  const days = [
    { date: '2027-01-01', earningsCents: 10_000 },
    { date: '2027-01-02', earningsCents: 15_000 },
    { date: '2027-01-08', earningsCents: 10_000 },
    { date: '2027-01-09', earningsCents: 0 },
  ];

  expect(findBestWeekday(days)).toEqual({ date: '2027-01-02', averageEarningsCents: 15_000 });
});
