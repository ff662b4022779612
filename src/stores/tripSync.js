import { isPastTrip } from '../../functions/domain/trips.js';
import {
  subscribeToInvite,
  subscribeToOwnMemberships,
  subscribeToTrip,
  subscribeToTripPart,
  TRIP_PART_NAMES,
} from '../services/subscriptions.js';
import { getDeviceDate } from '../utils/clock.js';

/**
 * Listens to the user's memberships, and to each of their trips: in full unless it is past and has
 * not been opened. Firestore does not end a listener when access is revoked, so removal is driven by
 * the memberships and reported through `onTripLost`.
 */
export function createTripSync({ firebase, userId, records, connection, onTripLost }) {
  const listenersByTripId = new Map();
  const openedTripIds = new Set();
  let memberTripIds = null;
  let unsubscribeFromMemberships;

  function createObserver(tripId, partName, onStored) {
    return {
      onData(data) {
        records.setPartError(tripId, partName, null);
        records.updateRecord(tripId, { [partName]: data });
        onStored?.();
      },
      onError: (error) => records.setPartError(tripId, partName, error),
    };
  }

  function subscribeToPartsIfNeeded(tripId) {
    const listeners = listenersByTripId.get(tripId);
    const trip = records.getRecord(tripId)?.trip;
    if (!listeners || listeners.hasParts || !trip) return;
    if (isPastTrip(trip, getDeviceDate()) && !openedTripIds.has(tripId)) return;
    listeners.hasParts = true;
    for (const partName of TRIP_PART_NAMES) {
      listeners.unsubscribers.push(
        subscribeToTripPart(firebase, tripId, partName, createObserver(tripId, partName)),
      );
    }
    if (trip.ownerId === userId) {
      listeners.unsubscribers.push(
        subscribeToInvite(firebase, tripId, createObserver(tripId, 'invite')),
      );
    }
  }

  function startTripListeners(tripId) {
    const observer = createObserver(tripId, 'trip', () => subscribeToPartsIfNeeded(tripId));
    const unsubscribe = subscribeToTrip(firebase, tripId, {
      ...observer,
      onData: (trip) => (trip && !trip.deletedAt ? observer.onData(trip) : onTripLost(tripId)),
      onError(error) {
        observer.onError(error);
        // Refused listeners can hold back the snapshot that would report the removal.
        if (error.code === 'not-allowed') reopenMemberships();
      },
    });
    listenersByTripId.set(tripId, { hasParts: false, unsubscribers: [unsubscribe] });
  }

  function stopTripListeners(tripId) {
    listenersByTripId.get(tripId)?.unsubscribers.forEach((unsubscribe) => unsubscribe());
    listenersByTripId.delete(tripId);
  }

  function handleMemberships(memberships) {
    const previousTripIds = memberTripIds;
    memberTripIds = memberships.map(({ tripId }) => tripId);
    previousTripIds
      .filter((tripId) => !memberTripIds.includes(tripId))
      .forEach((tripId) => onTripLost(tripId));
    memberTripIds.filter((tripId) => !listenersByTripId.has(tripId)).forEach(startTripListeners);
    records.store.setState({ memberTripIds, listError: null });
  }

  function reopenMemberships() {
    unsubscribeFromMemberships?.();
    unsubscribeFromMemberships = subscribeToOwnMemberships(firebase, userId, {
      onData: handleMemberships,
      onError: (listError) => records.store.setState({ listError }),
      onReachability: connection.getState().setReachable,
    });
  }

  return {
    stopTripListeners,

    openTrip(tripId) {
      openedTripIds.add(tripId);
      subscribeToPartsIfNeeded(tripId);
    },

    start() {
      memberTripIds = Object.keys(records.store.getState().recordsById);
      reopenMemberships();
    },

    stop() {
      unsubscribeFromMemberships?.();
      [...listenersByTripId.keys()].forEach(stopTripListeners);
    },
  };
}
