import * as fc from 'fast-check';

import { listDailyTotals } from '@/features/entries/repository';
import { sumBy } from '@/utils/numbers';
import { recordSetArbitrary } from '@test/arbitraries';
import { createTestDatabase } from '@test/database';

import { listLookupTotals } from './repository';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-31' };

it.each([
  ['platform', 'earnings', 'earningsCents'],
  ['category', 'expenses', 'expensesCents'],
])(
  'the breakdowns by %s and by day both sum to the total of %s',
  async (kind, table, dailyField) => {
    const property = fc.asyncProperty(recordSetArbitrary, async (records) => {
      const { connection } = await createTestDatabase(records);
      const januaryEntries = records[table].filter((entry) => entry.date.startsWith('2027-01'));
      const expectedCents = sumBy(januaryEntries, (entry) => entry.amountCents);

      const lookupTotals = await listLookupTotals(connection, kind, RANGE);
      const days = await listDailyTotals(connection, RANGE);

      expect(sumBy(lookupTotals, (total) => total.totalCents)).toBe(expectedCents);
      expect(sumBy(days, (day) => day[dailyField])).toBe(expectedCents);
    });

    await fc.assert(property, { seed: 2, numRuns: 50 });
  },
);
