import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** The stores from stores/userStores.js, provided to every screen behind sign-in. */
export const UserContext = createContext(null);

export function useUser() {
  return useContext(UserContext);
}

/** The functions of stores/queuedActions.js and stores/onlineActions.js. */
export function useActions() {
  return useUser().actions;
}

export function useProfile() {
  return useStore(useUser().account, (account) => account.profile);
}

/** The user's alerts in no particular order, or null until loaded. */
export function useAlerts() {
  return useStore(useUser().account, (account) => account.alerts);
}

/** Selects from `{ viewsById, isListComplete, listError }`. */
export function useTripViews(selector) {
  return useStore(useUser().tripViews, selector);
}

/** Every unsent mutation, pending or refused. */
export function useMutations() {
  return useStore(useUser().queue, (queue) => queue.mutations);
}
