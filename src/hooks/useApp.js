import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { selectIsOffline } from '../stores/connectionStore.js';

/** `{ stores, adapters, config }`, provided by App. */
export const AppContext = createContext(null);

export function useAdapters() {
  return useContext(AppContext).adapters;
}

export function useConfig() {
  return useContext(AppContext).config;
}

export function useStores() {
  return useContext(AppContext).stores;
}

export function useSession(selector) {
  return useStore(useStores().session, selector);
}

export function useIsOffline() {
  return useStore(useStores().connection, selectIsOffline);
}

/** The stable functions `showSnackbar` and `requestConfirmation`. */
export function useFeedback() {
  return useStores().feedback.getInitialState();
}
