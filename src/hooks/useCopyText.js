import { setStringAsync } from 'expo-clipboard';
import { useFeedback } from './useApp.js';

/** Returns `copyText(text, subject)`, which confirms with "<subject> copied". */
export function useCopyText() {
  const { showSnackbar } = useFeedback();
  return async function copyText(text, subject) {
    await setStringAsync(text);
    showSnackbar(`${subject} copied`);
  };
}
