import type { Messages } from '@/i18n/messages/en';

import type { BackupProblem } from '../backup-error';

/** For example: "Earning 12: the amount must be greater than 0". */
export function describeProblem(
  problem: BackupProblem,
  messages: Messages['backupProblems'],
): string {
  if (problem.scope === 'file') return messages.fileCauses[problem.cause];
  if (problem.scope === 'list') return messages.missingList(problem.table);

  const fieldLabels: Partial<Record<string, string>> = messages.fields;
  const fieldLabel = fieldLabels[problem.field] ?? messages.otherField(problem.field);
  const ordinal = problem.index === undefined ? '' : ` ${problem.index + 1}`;
  return `${messages.sections[problem.section]}${ordinal}: ${fieldLabel} ${messages.fieldCauses[problem.cause]}`;
}
