import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { listEntries } from '@/features/entries/repository';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useServices } from '@/providers/services-context';
import type { DateRange } from '@/utils/dates';

import { serializeEntriesCsv } from '../utils/entries-csv';

export function ShareCsvButton({ range }: { range: DateRange }): ReactNode {
  const database = useDatabase();
  const { files } = useServices();
  const { common, statistics } = useMessages();
  const { notation } = useFormatters();
  const { isRunning, runAction } = useExclusiveAction(common.shareFailed);

  async function shareCsv(): Promise<void> {
    const entries = await database.runQuery((connection) => listEntries(connection, range));
    await files.shareFile({
      name: `netlane-${range.startDate}-${range.endDate}.csv`,
      content: serializeEntriesCsv(entries.reverse(), notation, statistics.csv),
      type: 'csv',
    });
  }

  return (
    <IconButton
      icon="share-outline"
      label={statistics.shareCsv}
      disabled={isRunning}
      onPress={() => runAction(shareCsv)}
    />
  );
}
