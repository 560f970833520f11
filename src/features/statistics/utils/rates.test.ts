import { buildWorkLog } from '@test/builders';

import { calculateRate } from './rates';

const MONDAY = '2027-01-18';
const TUESDAY = '2027-01-19';
const WEDNESDAY = '2027-01-20';
const NET_CENTS = 15_000;

const days = [
  { date: MONDAY, earningsCents: 10_000, expensesCents: 0 },
  { date: TUESDAY, earningsCents: 10_000, expensesCents: 5_000 },
];

it('scales the net by the share of earnings on logged days', () => {
  const workLogs = [buildWorkLog({ date: MONDAY, durationMinutes: 300 })];

  expect(calculateRate(NET_CENTS, 'hour', { days, workLogs })).toEqual({
    centsPerUnit: 1_500,
    loggedDayCount: 1,
    workedDayCount: 2,
  });
});

it.each([
  ['hour', 1_500],
  ['km', 75],
  ['mi', 121],
])('uses only the days that logged the unit %s', (unit, expectedCents) => {
  const workLogs = [
    buildWorkLog({ date: MONDAY, durationMinutes: 300, distanceKm: 80 }),
    buildWorkLog({ date: TUESDAY, distanceKm: 120 }),
  ];

  expect(calculateRate(NET_CENTS, unit, { days, workLogs }).centsPerUnit).toBe(expectedCents);
});

it('counts the hours of a logged day without earnings', () => {
  const workLogs = [MONDAY, WEDNESDAY].map((date) => buildWorkLog({ date, durationMinutes: 300 }));

  expect(calculateRate(NET_CENTS, 'hour', { days, workLogs }).centsPerUnit).toBe(750);
});

it('returns null when the logged days have no earnings', () => {
  const workLogs = [buildWorkLog({ date: WEDNESDAY, durationMinutes: 300 })];

  expect(calculateRate(NET_CENTS, 'hour', { days, workLogs })).toBeNull();
});
