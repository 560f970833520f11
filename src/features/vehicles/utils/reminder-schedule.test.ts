import { buildReminder } from '@test/builders';

import { calculateNextDuePoint, getNotificationTime } from './reminder-schedule';

it('notifies at 09:00 local time on the day before a daylight saving transition', () => {
  setTimeZone('America/New_York');

  const fireAt = getNotificationTime({ dueDate: '2027-03-16', notifyDaysBefore: 3 });

  expect(fireAt).toEqual(new Date('2027-03-13T14:00:00Z'));
});

describe('calculateNextDuePoint', () => {
  it('returns null for a reminder that does not repeat', () => {
    expect(calculateNextDuePoint(buildReminder(), '2027-03-11', 0)).toBeNull();
  });

  it('counts the distance from the completion odometer', () => {
    const reminder = buildReminder({ dueOdometerKm: 25_000, repeatKm: 4_000 });

    expect(calculateNextDuePoint(reminder, '2027-03-11', 30_468)).toEqual({
      dueDate: null,
      dueOdometerKm: 34_468,
    });
  });

  it.each([
    ['2027-03-14', 12, '2027-03-11', '2028-03-14'],
    ['2027-03-14', 1, '2027-06-14', '2027-07-14'],
    ['2027-01-31', 1, '2027-03-02', '2027-03-31'],
    [null, 6, '2027-03-11', '2027-09-11'],
  ])(
    'advances %s by %i months, done on %s, to %s',
    (dueDate, repeatMonths, completionDate, expectedDate) => {
      const reminder = buildReminder({ dueDate, repeatMonths });

      expect(calculateNextDuePoint(reminder, completionDate, 0).dueDate).toBe(expectedDate);
    },
  );
});
