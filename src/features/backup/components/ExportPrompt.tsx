import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { hasMinimumEntryCount } from '@/features/entries/repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useMessages } from '@/i18n/LocaleProvider';

import { useEventDate } from '../hooks/use-event-date';
import { useExportBackup } from '../hooks/use-export-backup';

const MIN_ENTRY_COUNT = 30;
const EXPORT_INTERVAL_DAYS = 30;
const DISMISSAL_DURATION_DAYS = 7;

export function ExportPrompt(): ReactNode {
  const { prompt } = useMessages().backup;
  const { daysAgo: daysSinceExport = 0 } = useEventDate('lastExportDate');
  const { daysAgo: daysSinceDismissal = 0, recordEvent: recordDismissal } = useEventDate(
    'exportPromptDismissalDate',
  );
  const { data: hasEnoughEntries } = useDatabaseQuery(['hasEnoughEntries'], (connection) =>
    hasMinimumEntryCount(connection, MIN_ENTRY_COUNT),
  );
  const { exportBackup } = useExportBackup();
  const { runAction } = useExclusiveAction();

  const isDue =
    daysSinceExport >= EXPORT_INTERVAL_DAYS && daysSinceDismissal >= DISMISSAL_DURATION_DAYS;
  if (!hasEnoughEntries || !isDue) return null;

  return (
    <Banner
      icon="shield-half"
      message={prompt.message}
      actions={[
        { label: prompt.export, onPress: exportBackup },
        { label: prompt.dismiss, onPress: () => runAction(recordDismissal) },
      ]}
    />
  );
}
