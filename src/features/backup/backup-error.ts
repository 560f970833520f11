import type { z } from 'zod/v3';

import { FileTooLargeError } from '@/services/files';

import type { TableName } from './record-set';

type FileCause =
  | 'unreadable'
  | 'tooLarge'
  | 'notJson'
  | 'wrongFormat'
  | 'newerVersion'
  | 'exportDate'
  | 'percentTotal';

type FieldCause =
  | 'missing'
  | 'invalid'
  | 'notPositive'
  | 'tooSmall'
  | 'tooLarge'
  | 'tooLong'
  | 'duplicate'
  | 'unknownReference';

/** `index` is the zero-based index of a record in its list. The settings have none. */
export interface RecordLocation {
  section: TableName | 'settings';
  index?: number;
}

export type BackupProblem =
  | { scope: 'file'; cause: FileCause }
  | { scope: 'list'; table: TableName }
  | ({ scope: 'field'; field: string; cause: FieldCause } & RecordLocation);

/** A backup file was refused. `problem` is translated for the driver. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Invalid backup: ${JSON.stringify(problem)}`);
  }
}

export function createFileError(cause: FileCause): BackupError {
  return new BackupError({ scope: 'file', cause });
}

export function createFieldError(
  location: RecordLocation,
  field: string,
  cause: FieldCause,
): BackupError {
  return new BackupError({ scope: 'field', ...location, field, cause });
}

/** Classifies any error from picking, reading or parsing a backup file. */
export function classifyBackupError(error: unknown): BackupProblem {
  if (error instanceof BackupError) return error.problem;
  return { scope: 'file', cause: error instanceof FileTooLargeError ? 'tooLarge' : 'unreadable' };
}

/** Reports the first issue. An issue without a path concerns the record as a whole. */
export function convertZodError(
  location: RecordLocation,
  { issues: [issue] }: z.ZodError,
): BackupError {
  return createFieldError(location, String(issue?.path[0] ?? 'record'), getFieldCause(issue));
}

function getFieldCause(issue: z.ZodIssue | undefined): FieldCause {
  switch (issue?.code) {
    case 'invalid_type':
      return issue.received === 'undefined' || issue.received === 'null' ? 'missing' : 'invalid';
    case 'too_small':
      if (issue.type === 'string') return 'missing';
      return issue.inclusive ? 'tooSmall' : 'notPositive';
    case 'too_big':
      return issue.type === 'string' ? 'tooLong' : 'tooLarge';
    default:
      return 'invalid';
  }
}
