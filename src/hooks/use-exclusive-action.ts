import { useRef, useState } from 'react';

import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';

export interface ExclusiveAction {
  isRunning: boolean;
  /** Ignores the call while another action runs, and shows an error toast when `action` rejects. */
  runAction: (action: () => Promise<unknown>) => void;
}

export function useExclusiveAction(errorMessage?: string): ExclusiveAction {
  const { common } = useMessages();
  const { hideErrorToast, showToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before isRunning has rendered.
  const isLockedRef = useRef(false);

  function runAction(action: () => Promise<unknown>): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    hideErrorToast();
    action()
      .catch(() => showToast({ message: errorMessage ?? common.writeFailed, isError: true }))
      .finally(() => {
        isLockedRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, runAction };
}
