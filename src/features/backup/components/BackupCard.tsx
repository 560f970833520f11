import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMessages } from '@/i18n/LocaleProvider';

import { useEventDate } from '../hooks/use-event-date';
import { useExportBackup } from '../hooks/use-export-backup';
import { useImportBackup } from '../hooks/use-import-backup';
import { useRestorePoint } from '../hooks/use-restore-point';

export function BackupCard(): ReactNode {
  const { backup } = useMessages();
  const { daysAgo } = useEventDate('lastExportDate');
  const { isExporting, exportBackup } = useExportBackup();
  const { isImporting, progress, importPickedFile, importRestorePoint } = useImportBackup();
  const restorePointName = useRestorePoint();
  const isBusy = isExporting || isImporting;

  function getExportSubtitle(): string {
    if (isExporting) return backup.exporting;
    return daysAgo === undefined || daysAgo === Infinity
      ? backup.exportHint
      : backup.lastExport(daysAgo);
  }

  return (
    <>
      {progress && <ProgressBar label={backup[progress.phase]} fraction={progress.fraction} />}
      <ListCard>
        <LinkRow
          icon="share-outline"
          title={backup.export}
          subtitle={getExportSubtitle()}
          disabled={isBusy}
          onPress={exportBackup}
        />
        <LinkRow
          icon="download-outline"
          title={backup.import}
          subtitle={progress ? backup[progress.phase] : backup.importHint}
          disabled={isBusy}
          onPress={importPickedFile}
        />
        {restorePointName && (
          <LinkRow
            icon="arrow-undo"
            color="warning"
            title={backup.undo}
            subtitle={backup.undoHint}
            disabled={isBusy}
            onPress={() => importRestorePoint(restorePointName)}
          />
        )}
      </ListCard>
    </>
  );
}
