import { backupProblems } from '@/i18n/messages/en/backup-problems';
import { buildBackupJson } from '@test/backup-files';

import { parseBackup } from './parse-backup';
import { describeProblem } from './utils/describe-problem';

function getRefusalCause(json) {
  return parseBackup(json).catch((error) => describeProblem(error.problem, backupProblems));
}

function editFirstRecord(table, changes) {
  return buildBackupJson((backup) => Object.assign(backup[table][0], changes));
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('an equivalent file', () => {
  it.each([
    ['a byte order mark', (json) => `\ufeff${json}`],
    ['CRLF line endings', (json) => json.replaceAll('\n', '\r\n')],
    ['tab indentation', (json) => JSON.stringify(JSON.parse(json), null, '\t')],
    ['reversed keys', (json) => JSON.stringify(JSON.parse(json), reverseKeys)],
    ['unknown keys', (json) => json.replaceAll('{', '{"unknown": [1],')],
    [
      'null optional fields',
      (json) => json.replace('"costCents"', '"workshop": null, "costCents"'),
    ],
  ])('with %s parses to the same backup', async (_description, transformJson) => {
    const json = buildBackupJson();

    expect(await parseBackup(transformJson(json))).toEqual(await parseBackup(json));
  });
});

describe('an accepted file', () => {
  it.each([
    ['keeps a date after today', 'earnings', { date: '2031-01-01' }, { date: '2031-01-01' }],
    ['unlinks a missing vehicle', 'expenses', { vehicleId: 'deleted' }, { vehicleId: null }],
    [
      'clears the notification id',
      'reminders',
      { notificationId: 'other' },
      { notificationId: null },
    ],
    ['infers the seed key from the name', 'categories', { name: 'FUEL' }, { seedKey: 'fuel' }],
  ])('%s', async (_description, table, changes, expectedFields) => {
    const { records } = await parseBackup(editFirstRecord(table, changes));

    expect(records[table][0]).toMatchObject(expectedFields);
  });

  it.each(['pt_BR', 'pt-BR-u-mu-celsius'])('simplifies the locale %s', async (locale) => {
    const { settings } = await parseBackup(
      buildBackupJson((backup) => Object.assign(backup.settings, { locale })),
    );

    expect(settings.locale).toBe('pt-BR');
  });
});

describe('a refused file', () => {
  it.each([
    [{ format: 'other-app' }, "The file isn't a Netlane backup."],
    [
      { schemaVersion: 2 },
      'A newer version of Netlane made this file. Update the app and try again.',
    ],
    [{ exportedAt: 'yesterday' }, "The backup's date is missing or not valid."],
    [{ earnings: undefined }, 'The list "earnings" is missing from the file.'],
    [
      { settings: { theme: 'dark', currency: 'EURO', locale: 'en' } },
      'Settings: the currency is not valid',
    ],
  ])('with the top-level change %j names the cause', async (changes, expectedCause) => {
    const json = buildBackupJson((backup) => Object.assign(backup, changes));

    expect(await getRefusalCause(json)).toBe(expectedCause);
  });

  it.each([
    ['earnings', { amountCents: 0 }, 'Earning 1: the amount must be greater than 0'],
    ['earnings', { amountCents: 10.5 }, 'Earning 1: the amount is not valid'],
    ['earnings', { amountCents: 10_000_000 }, 'Earning 1: the amount is above the maximum'],
    ['earnings', { date: '2027-02-30' }, 'Earning 1: the date is not valid'],
    ['earnings', { id: '' }, 'Earning 1: the id is missing'],
    ['earnings', { note: 'a\u0000b' }, 'Earning 1: the note is not valid'],
    ['earnings', { platformId: 'deleted' }, 'Earning 1: the platform is not in the file'],
    ['expenses', { categoryId: 'deleted' }, 'Expense 1: the category is not in the file'],
    ['platforms', { name: 'x'.repeat(41) }, 'Platform 1: the name is too long'],
    ['vehicles', { type: 'boat' }, 'Vehicle 1: the field "type" is not valid'],
    ['serviceRecords', { odometerKm: -1 }, 'Service record 1: the odometer is below the minimum'],
    [
      'serviceRecords',
      { vehicleId: 'deleted' },
      'Service record 1: the vehicle is not in the file',
    ],
    ['reminders', { vehicleId: 'deleted' }, 'Reminder 1: the vehicle is not in the file'],
    ['reminders', { dueDate: null }, 'Reminder 1: the due date is missing'],
    ['buckets', { percent: 31 }, 'The allocation needs six percentages that total 100.'],
  ])('with %s changed by %j names the cause', async (table, changes, expectedCause) => {
    expect(await getRefusalCause(editFirstRecord(table, changes))).toBe(expectedCause);
  });

  it.each([
    ['earnings', {}, 'Earning 2: the id appears twice in the file'],
    ['platforms', { id: 'p2', name: ' IFOOD' }, 'Platform 2: the name appears twice in the file'],
  ])('with a duplicate in %s names the cause', async (table, changes, expectedCause) => {
    const json = buildBackupJson((backup) =>
      backup[table].push({ ...backup[table][0], ...changes }),
    );

    expect(await getRefusalCause(json)).toBe(expectedCause);
  });
});

it('reports progress while it validates a large file', async () => {
  const otherRecordCount = 12;
  const json = buildBackupJson((backup) => {
    backup.earnings = Array.from({ length: 2_000 - otherRecordCount }, (_, index) => ({
      ...backup.earnings[0],
      id: `${index}`,
    }));
  });
  const onProgress = jest.fn();

  await parseBackup(json, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
