import * as fc from 'fast-check';

import { addCalendarDays } from '@/utils/dates';

import {
  buildBuckets,
  buildCategory,
  buildEarning,
  buildExpense,
  buildPlatform,
  buildRecurringExpense,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  TODAY,
} from './builders';

const TEXT_UNITS = [
  'a',
  'Z',
  'ç',
  'Ã',
  'e\u0301',
  '🛵',
  '"',
  "'",
  '\\',
  '\n',
  '\r',
  '\t',
  ' ',
  '%',
  ';',
  '中',
];
const PARENT_IDS = ['0', '1', '2'];

const text = fc
  .string({ unit: fc.constantFrom(...TEXT_UNITS), maxLength: 15 })
  .map((value) => `x${value}`);
const parentId = fc.constantFrom(...PARENT_IDS);
const odometerKm = fc.nat(9_999_999);

export const amountCentsArbitrary = fc.integer({ min: 1, max: 9_999_999 });
export const dateArbitrary = fc
  .integer({ min: -40, max: 20 })
  .map((offset) => addCalendarDays(TODAY, offset));

/** The id of each record is its index, and a name is made unique by that index. */
function createListArbitrary(buildRecord, fields, minLength = 0) {
  return fc.array(fc.record(fields), { minLength, maxLength: 8 }).map((items) =>
    items.map((item, index) =>
      buildRecord({
        ...item,
        id: `${index}`,
        ...(item.name && { name: `${index}${item.name}` }),
      }),
    ),
  );
}

const lookupFields = { name: text, archived: fc.boolean(), colorIndex: fc.nat(20) };
const entryFields = {
  amountCents: amountCentsArbitrary,
  date: dateArbitrary,
  note: fc.option(text),
};

/** Any valid content of the database, with accents, emoji, quotes and line breaks in every text. */
export const recordSetArbitrary = fc.record({
  platforms: createListArbitrary(buildPlatform, lookupFields, PARENT_IDS.length),
  categories: createListArbitrary(
    buildCategory,
    { ...lookupFields, seedKey: fc.constantFrom('fuel', null) },
    PARENT_IDS.length,
  ),
  vehicles: createListArbitrary(buildVehicle, { name: text, odometerKm }, PARENT_IDS.length),
  recurringExpenses: createListArbitrary(
    buildRecurringExpense,
    { name: text, categoryId: parentId, nextDate: dateArbitrary },
    PARENT_IDS.length,
  ),
  earnings: createListArbitrary(buildEarning, { ...entryFields, platformId: parentId }),
  expenses: createListArbitrary(buildExpense, {
    ...entryFields,
    categoryId: parentId,
    vehicleId: fc.option(parentId),
    recurringExpenseId: fc.option(parentId),
  }),
  buckets: fc.nat(100).map((percent) => buildBuckets([percent, 0, 0, 0, 0, 100 - percent])),
  serviceRecords: createListArbitrary(buildServiceRecord, {
    vehicleId: parentId,
    odometerKm,
    serviceType: text,
    workshop: fc.option(text),
    note: fc.option(text),
    expenseId: fc.option(parentId),
  }),
  reminders: createListArbitrary(buildReminder, {
    vehicleId: parentId,
    title: text,
    dueOdometerKm: fc.option(odometerKm),
    repeatMonths: fc.constantFrom(6, null),
    status: fc.constantFrom('pending', 'due', 'done'),
    notifiedAt: fc.constantFrom('2027-01-02T12:00:00.000Z', null),
  }),
  workLogs: fc.uniqueArray(
    fc.record({
      date: dateArbitrary,
      durationMinutes: fc.option(fc.integer({ min: 1, max: 1_440 })),
      distanceKm: fc.integer({ min: 100, max: 2_000_000 }).map((meters) => meters / 1_000),
    }),
    { selector: (workLog) => workLog.date },
  ),
});
