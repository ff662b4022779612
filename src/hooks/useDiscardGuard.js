import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from './useApp.js';

/**
 * Asks before a screen with unsaved changes closes. Returns `allowExit`, to call after saving and
 * before navigating away. A navigation reset, as when the trip is deleted, is never held up.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    const canExit =
      isExitAllowedRef.current ||
      action.type === 'RESET' ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canExit) navigation.dispatch(action);
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
