import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback, type ToastOptions } from '@/providers/FeedbackProvider';

interface Deletion {
  title: string;
  message: string;
  deleteRecord: () => Promise<void>;
  toast: ToastOptions;
}

/** The returned function asks, deletes and shows the toast. It resolves to whether it deleted. */
export function useConfirmedDeletion(): (deletion: Deletion) => Promise<boolean> {
  const { common } = useMessages();
  const { requestConfirmation, showToast } = useFeedback();

  return async ({ title, message, deleteRecord, toast }) => {
    const isConfirmed = await requestConfirmation({
      tone: 'destructive',
      title,
      message,
      confirmLabel: common.delete,
    });
    if (isConfirmed) {
      await deleteRecord();
      showToast(toast);
    }
    return isConfirmed;
  };
}
