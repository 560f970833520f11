import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/SettingsProvider';
import { toCalendarDate } from '@/utils/dates';

import { serializeBackup } from '../serialize-backup';
import { useEventDate } from './use-event-date';

interface BackupExport {
  isExporting: boolean;
  exportBackup: () => void;
}

/** Shows no success message, because the share sheet does not report whether the driver cancelled. */
export function useExportBackup(): BackupExport {
  const database = useDatabase();
  const { clock, files } = useServices();
  const settings = useSettings();
  const { recordEvent } = useEventDate('lastExportDate');
  const { isRunning, runAction } = useExclusiveAction(useMessages().common.shareFailed);

  async function shareBackup(): Promise<void> {
    const now = clock.getNow();
    const content = await database.runQuery((connection) =>
      serializeBackup(connection, settings, now),
    );
    await files.shareFile({
      name: `netlane-backup-${toCalendarDate(now)}.json`,
      content,
      type: 'json',
    });
    await recordEvent();
  }

  return { isExporting: isRunning, exportBackup: () => runAction(shareBackup) };
}
