import * as fc from 'fast-check';

import { BackupError } from '@/features/backup/backup-error';
import { parseBackup } from '@/features/backup/parse-backup';
import { TABLE_NAMES } from '@/features/backup/record-set';
import { countRecords, replaceAllRecords } from '@/features/backup/repository';
import { describeProblem } from '@/features/backup/utils/describe-problem';
import { backupProblems } from '@/i18n/messages/en/backup-problems';
import { buildBackupJson } from '@test/backup-files';
import { buildRecurringExpense, buildWorkLog } from '@test/builders';
import { createTestDatabase } from '@test/database';

const VALID_JSON = buildBackupJson((backup) => {
  backup.recurringExpenses = [buildRecurringExpense({ categoryId: 'c1' })];
  backup.workLogs = [buildWorkLog({ durationMinutes: 60 })];
});

const NESTING_DEPTH = 20_000;
const REPLACEMENTS = [
  ...['null', 'true', '[]', '{}', '""', '" "', '"text"', '"\\u0000"', '"\\ud83d"', '"__proto__"'],
  ...['0', '-0', '-1', '0.5', '1e400', '1e21', '9007199254740993', '"2027-13-45"', '"0000-01-01"'],
  `"${'x'.repeat(100_000)}"`,
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
];

function countValues() {
  let valueCount = 0;
  JSON.parse(VALID_JSON, () => (valueCount += 1));
  return valueCount;
}

function replaceValue([targetIndex, replacement]) {
  let index = 0;
  const backup = JSON.parse(VALID_JSON, (_key, value) =>
    index++ === targetIndex ? 'PLACEHOLDER' : value,
  );
  return JSON.stringify(backup).replace('"PLACEHOLDER"', replacement);
}

const offset = fc.nat(VALID_JSON.length - 1);
const damagedJson = fc.oneof(
  { weight: 1, arbitrary: offset.map((end) => VALID_JSON.slice(0, end)) },
  {
    weight: 1,
    arbitrary: offset.map((index) => VALID_JSON.slice(0, index) + VALID_JSON.slice(index + 1)),
  },
  {
    weight: 8,
    arbitrary: fc
      .tuple(fc.nat(countValues() - 1), fc.constantFrom(...REPLACEMENTS))
      .map(replaceValue),
  },
);

it('refuses each of 1,000 damaged backups with a cause, or imports it whole', async () => {
  const { database } = await createTestDatabase();

  async function expectWholeImport({ records }, json) {
    const file = JSON.parse(json);
    const expectedCounts = Object.fromEntries(
      TABLE_NAMES.map((table) => [table, file[table]?.length ?? 0]),
    );
    await database.runTransaction((connection) => replaceAllRecords(connection, records));
    expect(await database.runQuery(countRecords)).toEqual(expectedCounts);
  }

  function expectNamedCause(error) {
    expect(error).toBeInstanceOf(BackupError);
    expect(describeProblem(error.problem, backupProblems)).not.toContain('undefined');
  }

  const property = fc.asyncProperty(damagedJson, (json) =>
    parseBackup(json).then((backup) => expectWholeImport(backup, json), expectNamedCause),
  );

  await fc.assert(property, { seed: 5, numRuns: 1_000, unbiased: true });
});
