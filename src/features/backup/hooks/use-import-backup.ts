import { useState } from 'react';

import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useMessages } from '@/i18n/LocaleProvider';
import { useServices } from '@/providers/services-context';

import { MAX_BACKUP_SIZE_BYTES, type Backup } from '../backup-format';
import { parseBackup } from '../parse-backup';
import { useApplyBackup } from './use-apply-backup';
import { useImportDialogs } from './use-import-dialogs';

interface ImportProgress {
  phase: 'checking' | 'importing';
  fraction: number;
}

interface BackupImport {
  isImporting: boolean;
  progress: ImportProgress | null;
  importPickedFile: () => void;
  importRestorePoint: (name: string) => void;
}

/** Resolves to null when the driver cancels. */
type ReadText = () => Promise<string | null>;

export function useImportBackup(): BackupImport {
  const { files } = useServices();
  const { isRunning, runAction } = useExclusiveAction(useMessages().backup.importFailed);
  const { showInvalidFileDialog, confirmReplacement } = useImportDialogs();
  const applyBackup = useApplyBackup();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function readBackup(readText: ReadText): Promise<Backup | null> {
    const text = await readText();
    if (text === null) return null;
    return parseBackup(text, (fraction) => setProgress({ phase: 'checking', fraction }));
  }

  async function importBackup(readText: ReadText): Promise<void> {
    const backup = await readBackup(readText).catch(showInvalidFileDialog);
    setProgress(null);
    if (!backup || !(await confirmReplacement(backup))) return;
    await applyBackup(backup, (fraction) => setProgress({ phase: 'importing', fraction })).finally(
      () => setProgress(null),
    );
  }

  return {
    isImporting: isRunning,
    progress,
    importPickedFile: () =>
      runAction(() => importBackup(() => files.pickTextFile(MAX_BACKUP_SIZE_BYTES))),
    importRestorePoint: (name) => runAction(() => importBackup(() => files.readDocument(name))),
  };
}
