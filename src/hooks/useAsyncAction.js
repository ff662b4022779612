import { useRef, useState } from 'react';
import { getErrorMessage } from '../utils/errorMessages.js';
import { useFeedback } from './useApp.js';

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` is running. A failure
 * goes to `onError`, or by default to a snackbar.
 */
export function useAsyncAction(action, onError) {
  const { showSnackbar } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (!error.code) console.error(error);
      if (onError) onError(error);
      else showSnackbar(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
