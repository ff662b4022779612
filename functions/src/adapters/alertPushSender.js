/** The server half of `PushSender`. It writes to `alerts`, and the app raises the notification. */
export function createAlertPushSender(firestore) {
  return {
    async send(userId, title, body, { tripId = null, bookingId = null, kind = null } = {}) {
      await firestore.collection('alerts').add({
        userId,
        tripId,
        bookingId,
        kind,
        title,
        body,
        createdAt: new Date(),
        readAt: null,
      });
    },
  };
}
