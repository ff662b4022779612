// What a mutation does to local data: shown over the server's data while it is pending, and written
// into the cache once it is sent. `marker` is spread into each object that the mutation changes.

function removeItem(items, isTarget) {
  return (items ?? []).filter((item) => !isTarget(item));
}

function addItemOnce(items, newItem) {
  return items?.some(({ id }) => id === newItem.id) ? items : [...(items ?? []), newItem];
}

/** Whether the server already holds this edit, or a later one that will win over it. */
function isSuperseded(stored, { updatedAt }) {
  return Boolean(stored.deletedAt) || (Boolean(updatedAt) && stored.updatedAt >= updatedAt);
}

function getEditFields({ payload, updatedAt }, marker) {
  return { ...payload, ...(updatedAt && { updatedAt }), ...marker };
}

function getEditTime({ updatedAt, deviceTimeMs }) {
  return updatedAt ?? new Date(deviceTimeMs).toISOString();
}

const TRIP_REDUCERS = {
  createTrip(record, { tripId, userId, displayName, payload }, marker) {
    if (record.trip) return {};
    const trip = {
      ...payload,
      ...marker,
      id: tripId,
      ownerId: userId,
      inboxAlias: null,
      memberCount: 1,
      warningCount: 0,
    };
    const members = [{ tripId, userId, displayName, role: 'organizer' }];
    return { trip, members, bookings: [], inboxItems: [], wishItems: [] };
  },

  updateTrip: ({ trip }, mutation, marker) =>
    trip && !isSuperseded(trip, mutation)
      ? { trip: { ...trip, ...getEditFields(mutation, marker) } }
      : {},

  createBooking: ({ bookings }, mutation, marker) => ({
    bookings: addItemOnce(bookings, {
      ...getEditFields(mutation, marker),
      id: mutation.targetId,
      tripId: mutation.tripId,
      createdBy: mutation.userId,
      source: 'manual',
      reviewState: 'confirmed',
    }),
  }),

  updateBooking: ({ bookings }, mutation, marker) => ({
    bookings: bookings?.map((booking) =>
      booking.id === mutation.targetId && !isSuperseded(booking, mutation)
        ? { ...booking, ...getEditFields(mutation, marker), reviewState: 'confirmed' }
        : booking,
    ),
  }),

  deleteBooking: ({ bookings }, { targetId }) => ({
    bookings: removeItem(bookings, ({ id }) => id === targetId),
  }),

  createWish: ({ wishItems }, mutation, marker) => ({
    wishItems: addItemOnce(wishItems, {
      ...mutation.payload,
      ...marker,
      id: mutation.targetId,
      tripId: mutation.tripId,
      authorId: mutation.userId,
      createdAt: getEditTime(mutation),
    }),
  }),

  deleteWish: ({ wishItems }, { targetId }) => ({
    wishItems: removeItem(wishItems, ({ id }) => id === targetId),
  }),

  setVote({ votes }, { targetId, userId, payload }) {
    const otherVotes = removeItem(
      votes,
      (vote) => vote.wishItemId === targetId && vote.userId === userId,
    );
    return {
      votes: payload.hasVoted ? [...otherVotes, { wishItemId: targetId, userId }] : otherVotes,
    };
  },

  setWarningDismissed({ dismissedWarnings }, { targetId, payload }) {
    const otherWarnings = removeItem(dismissedWarnings, ({ key }) => key === targetId);
    return {
      dismissedWarnings: payload.dismissed ? [...otherWarnings, { key: targetId }] : otherWarnings,
    };
  },
};

const ACCOUNT_REDUCERS = {
  updateProfile: ({ profile }, { payload }) => ({ profile: profile && { ...profile, ...payload } }),

  markAlertRead: ({ alerts }, mutation) => ({
    alerts: alerts?.map((alert) =>
      alert.id === mutation.targetId ? { ...alert, readAt: getEditTime(mutation) } : alert,
    ),
  }),
};

/** `record` is a trip's record if the mutation has a `tripId`, and the account's otherwise. */
export function applyMutation(record, mutation, marker = {}) {
  const reducer = (mutation.tripId ? TRIP_REDUCERS : ACCOUNT_REDUCERS)[mutation.type];
  return { ...record, ...reducer(record, mutation, marker) };
}

/** Applies the mutations that are still to be sent, marking what they change with `isPending`. */
export function applyPendingMutations(record, mutations) {
  return mutations
    .filter(({ refusal }) => !refusal)
    .reduce((current, mutation) => applyMutation(current, mutation, { isPending: true }), record);
}
