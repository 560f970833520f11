import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFeedbackOutlet } from '@/hooks/use-feedback-outlet';

import { ConfirmationDialog } from './ConfirmationDialog';
import { Overlay } from './Overlay';
import { Toast } from './Toast';

/** Shows toasts and dialogs while its screen is focused. */
export function ScreenFeedback(): ReactNode {
  return useIsFocused() && <FocusedScreenFeedback />;
}

function FocusedScreenFeedback(): ReactNode {
  const { toast, confirmation } = useFeedbackOutlet();
  return (
    <>
      {toast && <Toast {...toast} />}
      {confirmation && (
        <Overlay onRequestClose={() => confirmation.onResponse(false)}>
          <ConfirmationDialog {...confirmation} />
        </Overlay>
      )}
    </>
  );
}
