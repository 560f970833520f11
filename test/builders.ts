import { randomUUID } from 'node:crypto';

import { BUCKET_KEYS } from '@/features/allocation/schema';
import { SEED_KEYS } from '@/features/lookups/schema';
import { lookups } from '@/i18n/messages/en/lookups';

/** A Saturday. */
export const TODAY = '2027-01-23';
export const NOW = `${TODAY}T14:00:00`;

const CREATED_AT = '2027-01-01T12:00:00.000Z';

export function buildPlatform(overrides = {}) {
  return {
    id: 'uber',
    name: 'Uber',
    archived: false,
    colorIndex: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCategory(overrides = {}) {
  return {
    id: 'tolls',
    name: 'Tolls',
    archived: false,
    colorIndex: 0,
    seedKey: null,
    ...overrides,
  };
}

/** The id of each category is its seed key. */
export function buildSeedCategories() {
  return SEED_KEYS.map((seedKey, colorIndex) =>
    buildCategory({ id: seedKey, name: lookups.seedNames[seedKey], colorIndex, seedKey }),
  );
}

function buildEntryFields() {
  return {
    id: randomUUID(),
    amountCents: 1_000,
    date: TODAY,
    note: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

export function buildEarning(overrides = {}) {
  return { ...buildEntryFields(), platformId: 'uber', ...overrides };
}

export function buildExpense(overrides = {}) {
  return {
    ...buildEntryFields(),
    categoryId: 'fuel',
    vehicleId: null,
    recurringExpenseId: null,
    ...overrides,
  };
}

export function buildEntry(overrides = {}) {
  return {
    ...buildEntryFields(),
    kind: 'earning',
    lookupId: 'uber',
    vehicleId: null,
    recurringExpenseId: null,
    ...overrides,
  };
}

export function buildVehicle(overrides = {}) {
  return {
    id: 'honda',
    name: 'Honda CG 160',
    type: 'motorcycle',
    odometerKm: 10_000,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildServiceRecord(overrides = {}) {
  return {
    id: randomUUID(),
    vehicleId: 'honda',
    date: TODAY,
    odometerKm: 9_000,
    serviceType: 'Rear tire',
    costCents: 8_000,
    workshop: null,
    note: null,
    expenseId: null,
    ...overrides,
  };
}

/** By default, the notification time is 09:00 on 2027-02-07. */
export function buildReminder(overrides = {}) {
  return {
    id: 'oil',
    vehicleId: 'honda',
    title: 'Oil change',
    dueDate: '2027-02-10',
    dueOdometerKm: null,
    notifyDaysBefore: 3,
    repeatMonths: null,
    repeatKm: null,
    status: 'pending',
    notificationId: null,
    notifiedAt: null,
    completedAt: null,
    ...overrides,
  };
}

export function buildBuckets(percents = [25, 10, 5, 5, 10, 45]) {
  return BUCKET_KEYS.map((key, order) => ({ key, percent: percents[order], order }));
}

export function buildWorkLog(overrides = {}) {
  return { date: TODAY, durationMinutes: null, distanceKm: null, ...overrides };
}

export function buildRecurringExpense(overrides = {}) {
  const { nextDate = '2027-01-31' } = overrides;
  return {
    id: 'rental',
    name: 'Car rental',
    amountCents: 25_000,
    categoryId: 'fees',
    frequency: 'monthly',
    anchorDate: nextDate,
    nextDate,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
