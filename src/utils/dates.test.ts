import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getMonthRange,
  getWeekdayIndex,
  shiftMonth,
  toCalendarDate,
} from './dates';

it.each([
  ['America/Sao_Paulo', '2027-09-01T01:30:00Z', '2027-08-31'],
  ['Asia/Hong_Kong', '2027-04-28T23:30:00Z', '2027-04-29'],
])('in %s, converts the instant %s to the date %s', (timeZone, timestamp, expectedDate) => {
  setTimeZone(timeZone);

  expect(toCalendarDate(new Date(timestamp))).toBe(expectedDate);
});

it.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('ends the range of %s on %s', (month, expectedEndDate) => {
  expect(getMonthRange(month)).toEqual({ startDate: `${month}-01`, endDate: expectedEndDate });
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

it('clamps an added month to its last day', () => {
  expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('adds a day across a daylight saving transition at midnight', () => {
  setTimeZone('America/Santiago');

  expect(addCalendarDays('2027-09-04', 1)).toBe('2027-09-05');
});

it('counts a 23-hour day as one day', () => {
  setTimeZone('America/New_York');

  expect(countDaysBetween('2027-03-13', '2027-03-14')).toBe(1);
});

it.each([
  ['2027-01-18', 0],
  ['2027-01-24', 6],
])('gives %s the weekday index %i', (date, expectedIndex) => {
  expect(getWeekdayIndex(date)).toBe(expectedIndex);
});
