import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from './useApp.js';

/** Returns the function that asks whether to discard unsaved input and resolves to the answer. */
export function useDiscardConfirmation() {
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/**
 * Asks before a screen with unsaved changes closes. Returns `allowExit`, to call after saving and
 * before navigating away. A navigation reset, as when the trip is deleted, is never held up.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    const canExit = isExitAllowedRef.current || action.type === 'RESET' || (await confirmDiscard());
    if (canExit) navigation.dispatch(action);
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
