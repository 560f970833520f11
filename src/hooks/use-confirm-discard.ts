import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { common } = useMessages();
  const { requestConfirmation } = useFeedback();
  return () => requestConfirmation({ tone: 'warning', ...common.discardDialog });
}
