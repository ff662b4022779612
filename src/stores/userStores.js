import { formatCount } from '../../functions/domain/text.js';
import { fetchClockOffsetMs } from '../services/functions.js';
import { sendMutation } from '../services/mutations.js';
import { createUserCache } from '../services/persistence.js';
import { createAccount } from './accountStore.js';
import { applyMutation } from './applyMutation.js';
import { createEmergencyStore } from './emergencyStore.js';
import { createMutationQueue } from './mutationQueue.js';
import { createOnlineActions } from './onlineActions.js';
import { createQueuedActions } from './queuedActions.js';
import { createTripRecords } from './tripRecords.js';
import { createTripSync } from './tripSync.js';
import { createTripViewsStore } from './tripViews.js';

// A vote on a deleted idea or a read mark on a deleted alert leaves the user nothing to act on.
const TYPES_WITH_IGNORED_REFUSAL = ['setVote', 'markAlertRead'];

function describeLostTrip(tripName, unsentCount) {
  const text = `“${tripName}” was deleted, or you were removed from it.`;
  return unsentCount
    ? `${text} ${formatCount(unsentCount, 'unsent change')} couldn’t be saved.`
    : text;
}

/** Builds the stores of one user and fills them from the cache, without any network call. */
export async function loadUserStores({
  userId,
  firebase,
  device,
  connection,
  feedback,
  assertCanEdit,
}) {
  const { storage, createId, getDeviceTime } = device;
  const cache = createUserCache(storage, userId);
  const records = createTripRecords(cache);
  const transport = {
    fetchClockOffsetMs: () => fetchClockOffsetMs(firebase, getDeviceTime),
    sendMutation: (mutation) =>
      sendMutation(firebase, mutation).catch((error) => {
        if (error.isRetryable || !TYPES_WITH_IGNORED_REFUSAL.includes(mutation.type)) throw error;
      }),
  };
  const queue = createMutationQueue({
    cache,
    connection,
    transport,
    createId,
    getDeviceTime,
    onSent: cacheSentMutation,
  });
  const account = createAccount({ firebase, userId, cache, queueStore: queue.store });
  const tripViews = createTripViewsStore({
    recordsStore: records.store,
    queueStore: queue.store,
    userId,
  });
  const tripSync = createTripSync({
    firebase,
    userId,
    records,
    connection,
    onTripLost: removeTrip,
  });
  const emergency = createEmergencyStore({ firebase, storage, cache });
  const exitingTripIds = new Set();
  let isSyncing = false;

  /** Covers the gap between a write being accepted and its listener delivering it. */
  async function cacheSentMutation(mutation) {
    const { tripId } = mutation;
    if (!tripId) return account.applySentMutation(mutation);
    records.updateRecord(tripId, applyMutation(records.getRecord(tripId) ?? {}, mutation));
    return records.writeRecord(tripId);
  }

  async function removeTrip(tripId) {
    const view = tripViews.getState().viewsById[tripId];
    const mutations = queue.store
      .getState()
      .mutations.filter((mutation) => mutation.tripId === tripId);
    if (view && !exitingTripIds.has(tripId)) {
      feedback.getState().showSnackbar(describeLostTrip(view.trip.name, mutations.length));
    }
    tripSync.stopTripListeners(tripId);
    await Promise.all([
      records.removeRecord(tripId),
      ...mutations.map(({ id }) => queue.removeMutation(id)),
    ]);
  }

  /** Runs a request by which the user gives up `tripIds`, without reporting those trips as lost. */
  async function runTripExit(tripIds, sendRequest) {
    tripIds.forEach((tripId) => exitingTripIds.add(tripId));
    try {
      await sendRequest();
      await Promise.all(tripIds.map(removeTrip));
    } finally {
      tripIds.forEach((tripId) => exitingTripIds.delete(tripId));
    }
  }

  function startSync() {
    if (isSyncing) return;
    isSyncing = true;
    [tripSync, account, queue].forEach((part) => part.start());
  }

  function stopSync() {
    isSyncing = false;
    [tripSync, account, queue].forEach((part) => part.stop());
  }

  await Promise.all([records.load(), account.load(), queue.load(), emergency.getState().load()]);

  return {
    userId,
    cache,
    tripViews,
    account: account.store,
    queue: queue.store,
    emergency,
    startSync,

    close() {
      stopSync();
      records.cancelWrites();
    },

    actions: {
      ...createQueuedActions({
        queue,
        tripViews,
        account: account.store,
        userId,
        createId,
        assertCanEdit,
      }),
      ...createOnlineActions({ firebase, connection, tripViews, runTripExit }),
      openTrip: tripSync.openTrip,

      /** Reopens every listener now, without waiting out its backoff. */
      retryLoading() {
        connection.getState().retryConnection();
        if (!isSyncing) return;
        stopSync();
        startSync();
      },
    },
  };
}
