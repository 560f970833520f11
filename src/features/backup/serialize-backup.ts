import type { Settings } from '@/config/settings';
import type { SqlConnection } from '@/services/sql-connection';

import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION } from './backup-format';
import { TABLE_NAMES } from './record-set';
import { readTableAsJson } from './repository';

/** Run it as one database task, so that no write commits between two table reads. */
export async function serializeBackup(
  connection: SqlConnection,
  settings: Settings,
  exportedAt: Date,
): Promise<string> {
  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"schemaVersion":${BACKUP_SCHEMA_VERSION}`,
    `"exportedAt":"${exportedAt.toISOString()}"`,
    `"settings":${JSON.stringify({ ...settings, schemaVersion: BACKUP_SCHEMA_VERSION })}`,
  ];
  for (const table of TABLE_NAMES) {
    members.push(`"${table}":${await readTableAsJson(connection, table)}`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}
