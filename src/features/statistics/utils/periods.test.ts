import { getComparisonRange, getPeriod } from './periods';

it.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['month', '2027-02-10', '2027-02-01', '2027-02-28'],
  ['year', '2027-02-10', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (unit, date, startDate, endDate) => {
  expect(getPeriod(unit, date)).toEqual({ unit, startDate, endDate });
});

it.each([
  ['week', '2027-01-20', '2027-01-11', '2027-01-13'],
  ['month', '2027-03-10', '2027-02-01', '2027-02-10'],
  ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['year', '2027-01-23', '2026-01-01', '2026-01-23'],
])('compares the %s in progress on %s with %s to %s', (unit, today, startDate, endDate) => {
  expect(getComparisonRange(getPeriod(unit, today), today)).toEqual({ startDate, endDate });
});

it('compares a finished period with the whole previous one', () => {
  const range = getComparisonRange(getPeriod('month', '2027-02-01'), '2027-03-10');

  expect(range).toEqual({ startDate: '2027-01-01', endDate: '2027-01-31' });
});
