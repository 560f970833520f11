import type { Settings } from '@/config/settings';

import type { RecordSet } from './record-set';

export const BACKUP_FORMAT = 'gig-ledger-backup';
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_SIZE_BYTES = 64 * 1024 * 1024;

/** The validated content of a backup file. */
export interface Backup {
  exportedAt: string;
  settings: Settings;
  records: RecordSet;
}

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
