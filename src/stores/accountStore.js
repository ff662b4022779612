import { createStore } from 'zustand/vanilla';
import { callFunction } from '../services/functions.js';
import { subscribeToAlerts, subscribeToProfile } from '../services/subscriptions.js';
import { applyMutation, applyPendingMutations } from './applyMutation.js';

/** The user's `profile` and `alerts`, each null until loaded, with pending mutations applied. */
export function createAccount({ firebase, userId, cache, queueStore }) {
  const store = createStore(() => ({ profile: null, alerts: null, error: null }));
  let record = { profile: null, alerts: null };
  let unsubscribers = [];

  function refreshView() {
    const mutations = queueStore.getState().mutations.filter(({ tripId }) => !tripId);
    store.setState(applyPendingMutations(record, mutations));
  }

  function saveRecord(parts) {
    record = { ...record, ...parts };
    refreshView();
    return cache.write('account', record);
  }

  function reportError(error) {
    store.setState({ error });
  }

  function startListeners() {
    unsubscribers = [
      subscribeToProfile(firebase, userId, { onData: handleProfile, onError: reportError }),
      subscribeToAlerts(firebase, userId, {
        onData: (alerts) => saveRecord({ alerts }),
        onError: reportError,
      }),
    ];
  }

  function stopListeners() {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  /** A listener on a missing document can discard that document's creation as outdated. */
  async function createProfile() {
    await callFunction(firebase, 'ensureProfile');
    if (record.profile || unsubscribers.length === 0) return;
    stopListeners();
    startListeners();
  }

  /** Only the server creates a profile; its listener then delivers it. */
  function handleProfile(profile) {
    reportError(null);
    if (profile) saveRecord({ profile });
    else if (!record.profile) createProfile().catch(reportError);
  }

  queueStore.subscribe(refreshView);

  return {
    store,
    applySentMutation: (mutation) => saveRecord(applyMutation(record, mutation)),

    async load() {
      record = (await cache.read('account')) ?? record;
      refreshView();
    },

    start: startListeners,
    stop: stopListeners,
  };
}
