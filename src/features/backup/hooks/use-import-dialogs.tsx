import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { toCalendarDate } from '@/utils/dates';

import { classifyBackupError } from '../backup-error';
import type { Backup } from '../backup-format';
import { RecordCountTable } from '../components/RecordCountTable';
import { countRecords } from '../repository';
import { describeProblem } from '../utils/describe-problem';

interface ImportDialogs {
  showInvalidFileDialog: (error: unknown) => Promise<void>;
  confirmReplacement: (backup: Backup) => Promise<boolean>;
}

export function useImportDialogs(): ImportDialogs {
  const database = useDatabase();
  const { backup: messages, backupProblems, common } = useMessages();
  const { formatDate } = useFormatters();
  const { requestConfirmation } = useFeedback();

  return {
    async showInvalidFileDialog(error) {
      await requestConfirmation({
        tone: 'warning',
        title: messages.invalidFile,
        message: describeProblem(classifyBackupError(error), backupProblems),
        confirmLabel: common.ok,
        cancelLabel: null,
      });
    },

    async confirmReplacement({ exportedAt, records }) {
      const phoneCounts = await database.runQuery(countRecords);
      return requestConfirmation({
        tone: 'warning',
        title: messages.replaceTitle,
        message: messages.replaceMessage(
          formatDate(toCalendarDate(new Date(exportedAt)), 'dayMonthYear'),
        ),
        details: <RecordCountTable fileRecords={records} phoneCounts={phoneCounts} />,
        confirmLabel: messages.replace,
      });
    },
  };
}
