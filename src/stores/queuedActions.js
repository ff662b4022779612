/**
 * The edits that work offline. Each takes values that have passed their schema, and resolves once
 * the edit is stored on the device.
 */
export function createQueuedActions({
  queue,
  tripViews,
  account,
  userId,
  createId,
  assertCanEdit,
}) {
  const getView = (tripId) => tripViews.getState().viewsById[tripId];
  const findBooking = (tripId, bookingId) =>
    getView(tripId)?.bookings.find(({ id }) => id === bookingId);

  async function enqueueMutation(type, fields) {
    assertCanEdit();
    await queue.enqueue({ type, userId, tripId: null, ...fields });
    return fields.targetId;
  }

  function enqueueBookingChange(type, { id, tripId, createdBy, title, updatedAt }, payload) {
    return enqueueMutation(type, {
      tripId,
      targetId: id,
      payload,
      label: payload?.title ?? title,
      isOwnDocument: createdBy === userId,
      baseUpdatedAt: updatedAt,
    });
  }

  const actions = {
    /** Resolves to the new trip's id. */
    createTrip(payload) {
      const tripId = createId();
      const displayName = account.getState().profile?.displayName;
      return enqueueMutation('createTrip', {
        tripId,
        targetId: tripId,
        payload,
        displayName,
        label: payload.name,
      });
    },

    updateTrip(tripId, payload) {
      const baseUpdatedAt = getView(tripId).trip.updatedAt;
      return enqueueMutation('updateTrip', {
        tripId,
        targetId: tripId,
        payload,
        baseUpdatedAt,
        label: payload.name,
      });
    },

    /** Resolves to the new booking's id. */
    createBooking: (tripId, content) =>
      enqueueBookingChange('createBooking', { id: createId(), tripId, createdBy: userId }, content),
    updateBooking: (booking, content) => enqueueBookingChange('updateBooking', booking, content),
    deleteBooking: (booking) => enqueueBookingChange('deleteBooking', booking),

    createWish: (tripId, payload) =>
      enqueueMutation('createWish', {
        tripId,
        targetId: createId(),
        payload,
        label: payload.title,
      }),
    deleteWish: ({ id, tripId, title }) =>
      enqueueMutation('deleteWish', { tripId, targetId: id, label: title }),
    setVote: ({ id, tripId, title }, hasVoted) =>
      enqueueMutation('setVote', { tripId, targetId: id, payload: { hasVoted }, label: title }),

    setWarningDismissed: (tripId, key, dismissed) =>
      enqueueMutation('setWarningDismissed', {
        tripId,
        targetId: key,
        payload: { dismissed },
        label: 'a warning',
      }),

    /** `payload` holds any of displayName, nationality, notifications and pushToken. */
    updateProfile: (payload) =>
      enqueueMutation('updateProfile', { targetId: userId, payload, label: 'your settings' }),
    markAlertRead: (alertId) =>
      enqueueMutation('markAlertRead', { targetId: alertId, label: 'an alert' }),

    discardRefusedMutation: ({ id }) => queue.removeMutation(id),

    /** Submits a refused mutation as a new edit. An edit of a deleted booking becomes a new booking. */
    async retryRefusedMutation(mutation) {
      const { id, type, tripId, targetId, payload, refusal, updatedAt, ...fields } = mutation;
      const booking = findBooking(tripId, targetId);
      if (type === 'updateBooking' && booking) await actions.updateBooking(booking, payload);
      else if (type === 'updateBooking') await actions.createBooking(tripId, payload);
      else await enqueueMutation(type, { ...fields, tripId, targetId, payload });
      await queue.removeMutation(id);
    },
  };
  return actions;
}
