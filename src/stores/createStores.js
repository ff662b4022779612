import { createConnectionStore } from './connectionStore.js';
import { createFeedbackStore } from './feedbackStore.js';
import { createSessionStore } from './sessionStore.js';

/**
 * Builds the app's state. It needs no React, so tests and benchmarks run many apps in one process.
 *
 * @param firebase `{ auth, firestore, functions }`
 * @param device `{ storage, createId, getDeviceTime, subscribeToNetwork, subscribeToForeground }`
 */
export function createStores({ firebase, device }) {
  const feedback = createFeedbackStore();
  const connection = createConnectionStore(firebase);
  const session = createSessionStore({ firebase, device, connection, feedback });

  /** Returns the function that stops everything started here. */
  function startStores() {
    const unsubscribeFromNetwork = device.subscribeToNetwork(connection.getState().setConnected);
    const unsubscribeFromForeground = device.subscribeToForeground(
      connection.getState().retryConnection,
    );
    session.getState().start();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      return session.getState().stop();
    };
  }

  return { session, connection, feedback, startStores };
}
