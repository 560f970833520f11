import { useEffect, useId } from 'react';

import {
  useFeedback,
  useFeedbackState,
  type PendingConfirmation,
  type ToastOptions,
} from '@/providers/FeedbackProvider';

interface FeedbackOutlet {
  toast: ToastOptions | null;
  confirmation: PendingConfirmation | null;
}

/**
 * Returns the toast and the dialog only to the caller that mounted last: the focused screen, or a
 * sheet above it. Rendered at the root, they would be covered by sheets and by the keyboard.
 */
export function useFeedbackOutlet(): FeedbackOutlet {
  const outletId = useId();
  const { registerOutlet } = useFeedback();
  const { toast, confirmation, activeOutletId } = useFeedbackState();

  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  // A link or a notification can navigate away from an open dialog, which then counts as cancelled.
  const isActive = outletId === activeOutletId;
  useEffect(() => {
    if (isActive) return () => confirmation?.onResponse(false);
  }, [isActive, confirmation]);

  return isActive ? { toast, confirmation } : { toast: null, confirmation: null };
}
