import { buildReminder, TODAY } from '@test/builders';

import { sortByUrgency } from './reminder-urgency';

function sortTitles(...reminderFields) {
  const reminders = reminderFields.map((fields) =>
    buildReminder({ dueDate: null, vehicleOdometerKm: 10_000, ...fields }),
  );
  return sortByUrgency(reminders, TODAY).map((reminder) => reminder.title);
}

it('puts a due reminder before a pending one with fewer days left', () => {
  const titles = sortTitles(
    { title: 'pending', dueDate: '2027-01-24' },
    { title: 'due', status: 'due', dueOdometerKm: 10_450 },
  );

  expect(titles).toEqual(['due', 'pending']);
});

it('counts 150 km as one day', () => {
  const titles = sortTitles(
    { title: '11 days', dueDate: '2027-02-03' },
    { title: '1,500 km', dueOdometerKm: 11_500 },
    { title: '9 days', dueDate: '2027-02-01' },
  );

  expect(titles).toEqual(['9 days', '1,500 km', '11 days']);
});
