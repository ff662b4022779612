import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { computeWarnings } from '../../functions/domain/warnings.js';
import { memoizeByIdentity } from '../utils/memoize.js';
import { applyPendingMutations } from './applyMutation.js';

const NO_ITEMS = [];

const removeTombstones = memoizeByIdentity((bookings) =>
  bookings.filter(({ deletedAt }) => !deletedAt),
);

const sortMembers = memoizeByIdentity((members) => {
  const getSortKey = ({ role, displayName }) => `${role === 'organizer' ? 0 : 1}${displayName}`;
  return [...members].sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
});

const indexByBookingId = memoizeByIdentity((statuses) =>
  Object.fromEntries(statuses.map((status) => [status.bookingId, status])),
);

/** A trip as the user sees it: the server's record with the pending mutations applied. */
function buildTripView({ record = {}, errors = {}, mutations, userId }) {
  const parts = applyPendingMutations(record, mutations);
  if (!parts.trip) return null;
  return {
    trip: parts.trip,
    userId,
    isOrganizer: parts.trip.ownerId === userId,
    inviteToken: parts.invite?.inviteToken ?? null,
    members: sortMembers(parts.members ?? NO_ITEMS),
    bookings: removeTombstones(parts.bookings ?? NO_ITEMS),
    flightStatusesByBookingId: indexByBookingId(parts.flightStatuses ?? NO_ITEMS),
    dismissedWarnings: parts.dismissedWarnings ?? NO_ITEMS,
    inboxItems: parts.inboxItems ?? NO_ITEMS,
    wishItems: parts.wishItems ?? NO_ITEMS,
    votes: parts.votes ?? NO_ITEMS,
    mutations,
    /** Whether a part, such as "bookings", has come from the cache or the server. */
    hasLoaded: (partName) => Boolean(parts[partName]),
    getLoadError: (partName) => errors[partName] ?? null,
  };
}

/** The warnings of a trip view, each with `dismissed`. They include pending edits. */
export const getTripWarnings = memoizeByIdentity(({ trip, bookings, dismissedWarnings }) => {
  const dismissedKeys = new Set(dismissedWarnings.map(({ key }) => key));
  return computeWarnings({ trip, bookings }).map((warning) => ({
    ...warning,
    dismissed: dismissedKeys.has(warning.key),
  }));
});

export function canEditBooking({ isOrganizer, userId }, booking) {
  return isOrganizer || booking.createdBy === userId;
}

/**
 * Derives `viewsById` from the records and the queue, rebuilding only the trips that changed.
 * `isListComplete` turns true once every trip of the user has first loaded.
 */
export function createTripViewsStore({ recordsStore, queueStore, userId }) {
  const store = createStore(() => ({ viewsById: {}, isListComplete: false, listError: null }));
  const inputsByView = new WeakMap();

  function getCurrentView(tripId) {
    const { recordsById, errorsById } = recordsStore.getState();
    const mutations = queueStore
      .getState()
      .mutations.filter((mutation) => mutation.tripId === tripId);
    const inputs = [recordsById[tripId], errorsById[tripId], ...mutations];
    const previousView = store.getState().viewsById[tripId];
    if (previousView && shallow(inputs, inputsByView.get(previousView))) return previousView;
    const view = buildTripView({
      record: recordsById[tripId],
      errors: errorsById[tripId],
      mutations,
      userId,
    });
    if (view) inputsByView.set(view, inputs);
    return view;
  }

  function refreshViews() {
    const { recordsById, memberTripIds, listError } = recordsStore.getState();
    const queuedTripIds = queueStore.getState().mutations.flatMap(({ tripId }) => tripId ?? []);
    const views = [...new Set([...Object.keys(recordsById), ...queuedTripIds])]
      .map(getCurrentView)
      .filter(Boolean);
    const viewsById = Object.fromEntries(views.map((view) => [view.trip.id, view]));
    const isListComplete =
      store.getState().isListComplete ||
      Boolean(memberTripIds?.every((tripId) => viewsById[tripId]));
    store.setState({ viewsById, isListComplete, listError });
  }

  recordsStore.subscribe(refreshViews);
  queueStore.subscribe(refreshViews);
  return store;
}
