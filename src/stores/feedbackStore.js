import { createStore } from 'zustand/vanilla';

/** The snackbar and the confirmation dialog. */
export function createFeedbackStore() {
  return createStore((set, get) => ({
    snackbar: null,
    dialog: null,

    /** `action` is an optional `{ label, onPress }`. */
    showSnackbar: (text, action) => set({ snackbar: { text, action } }),
    hideSnackbar: () => set({ snackbar: null }),

    /** Takes `{ title, message, confirmLabel, cancelLabel, isDestructive }`; resolves to the answer. */
    requestConfirmation(options) {
      get().dialog?.resolve(false);
      return new Promise((resolve) => set({ dialog: { ...options, resolve } }));
    },
    answerDialog(isConfirmed) {
      get().dialog?.resolve(isConfirmed);
      set({ dialog: null });
    },
  }));
}
