import { useVehicleTransaction } from '@/features/vehicles/hooks/use-vehicle-transaction';
import { getMessages } from '@/i18n/catalogs';
import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';
import { useSettings, useUpdateSettings } from '@/providers/SettingsProvider';
import { runBestEffort } from '@/utils/run-best-effort';

import type { Backup, ProgressListener } from '../backup-format';
import { replaceAllRecords } from '../repository';
import { createRestorePointName, deleteOtherRestorePoints } from '../restore-points';
import { serializeBackup } from '../serialize-backup';

/** The returned function replaces all data with a backup. It rejects only when nothing changed. */
export function useApplyBackup(): (backup: Backup, onProgress: ProgressListener) => Promise<void> {
  const services = useServices();
  const currentSettings = useSettings();
  const updateSettings = useUpdateSettings();
  const { settingsFailed } = useMessages().backup;
  const { showToast } = useFeedback();
  const runVehicleTransaction = useVehicleTransaction();

  return async ({ records, settings }, onProgress) => {
    const { clock, files } = services;
    const restorePointName = createRestorePointName(services);

    await runVehicleTransaction(async (connection) => {
      const currentData = await serializeBackup(connection, currentSettings, clock.getNow());
      await files.writeDocument(restorePointName, currentData);
      await replaceAllRecords(connection, records, onProgress);
    }).catch(async (error: unknown) => {
      await runBestEffort('delete the restore point', files.deleteDocument(restorePointName));
      throw error;
    });

    try {
      await updateSettings(settings);
      // The imported settings may have changed the language.
      showToast({ message: getMessages(settings.locale).backup.imported });
    } catch {
      showToast({ message: settingsFailed, isError: true });
    }
    await runBestEffort(
      'delete older restore points',
      deleteOtherRestorePoints(services, restorePointName),
    );
  };
}
