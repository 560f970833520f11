import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';

interface DiscardGuard {
  /** Goes back without asking, after a save or a deletion. */
  closeForm: () => void;
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { common } = useMessages();
  const { requestConfirmation } = useFeedback();
  return () => requestConfirmation({ tone: 'warning', ...common.discardDialog });
}

/** Asks before any kind of back navigation discards the unsaved input of a form. */
export function useDiscardGuard<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control });
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function closeForm(): void {
    isClosingRef.current = true;
    navigation.goBack();
  }

  return { closeForm };
}
