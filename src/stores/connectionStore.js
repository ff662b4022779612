import { createStore } from 'zustand/vanilla';
import { resetFirestoreConnection } from '../services/listeners.js';

/**
 * `isConnected` is the device's report and `isReachable` is Firestore's. `attemptCount` rises
 * whenever waiting work should be tried again.
 */
export function createConnectionStore(firebase) {
  return createStore((set, get) => ({
    isConnected: true,
    isReachable: true,
    attemptCount: 0,

    setConnected(isConnected) {
      if (isConnected === get().isConnected) return;
      set({ isConnected, attemptCount: get().attemptCount + 1 });
      resetFirestoreConnection(firebase, isConnected);
    },
    setReachable(isReachable) {
      if (isReachable === get().isReachable) return;
      set({ isReachable, attemptCount: get().attemptCount + (isReachable ? 1 : 0) });
    },
    retryConnection() {
      const { isConnected, isReachable, attemptCount } = get();
      set({ attemptCount: attemptCount + 1 });
      if (isConnected && !isReachable) resetFirestoreConnection(firebase, true);
    },
  }));
}

export function selectIsOffline({ isConnected, isReachable }) {
  return !isConnected || !isReachable;
}
