import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useConfirmDiscard } from './use-confirm-discard';

interface DiscardGuard {
  /** Leaves without asking, after a save or a deletion. `action` defaults to going back. */
  closeForm: (action?: NavigationAction) => void;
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

  function closeForm(action?: NavigationAction): void {
    isClosingRef.current = true;
    navigation.dispatch(action ?? CommonActions.goBack());
  }

  return { closeForm };
}
