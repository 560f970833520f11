import { SEED_KEYS, type Category } from '@/features/lookups/schema';
import { getMessages, LANGUAGES } from '@/i18n/catalogs';
import { normalizeText } from '@/utils/text';

import { collectIds, type RecordSet } from '../record-set';

/** Nulls dangling optional references and every `notificationId`, and infers missing seed keys. */
export function normalizeRecords(records: RecordSet): RecordSet {
  const vehicleIds = collectIds(records.vehicles);
  const ruleIds = collectIds(records.recurringExpenses);
  const hasSeedKeys = records.categories.some((category) => category.seedKey !== null);

  return {
    ...records,
    categories: hasSeedKeys ? records.categories : records.categories.map(inferSeedKey),
    expenses: records.expenses.map((expense) => ({
      ...expense,
      vehicleId: vehicleIds.has(expense.vehicleId) ? expense.vehicleId : null,
      recurringExpenseId: ruleIds.has(expense.recurringExpenseId)
        ? expense.recurringExpenseId
        : null,
    })),
    reminders: records.reminders.map((reminder) => ({ ...reminder, notificationId: null })),
  };
}

/** Lets the default categories keep their icons when a file omits the optional `seedKey`. */
function inferSeedKey(category: Category): Category {
  const name = normalizeText(category.name);
  const seedKey = SEED_KEYS.find((key) =>
    LANGUAGES.map(getMessages).some(
      ({ lookups }) => normalizeText(lookups.seedNames[key]) === name,
    ),
  );
  return { ...category, seedKey: seedKey ?? null };
}
