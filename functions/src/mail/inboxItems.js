import { fromSnapshot, toDocumentData } from '../../domain/documents.js';
import { needsReview } from '../../domain/importPlan.js';
import { MAIL_LIMITS } from '../../domain/limits.js';
import { HOUR_MS } from '../../domain/time.js';

/**
 * True if the trip has had its hourly limit of mails from members or, with `isRejected`, from
 * unknown senders. It counts inbox items, since simultaneous mails would contend for a counter.
 */
export async function isInboxFull(firestore, tripId, { isRejected }) {
  const recentItems = firestore
    .collection('inboundEmails')
    .where('tripId', '==', tripId)
    .where('receivedAt', '>', new Date(Date.now() - HOUR_MS));
  const [totalCount, rejectedCount] = await Promise.all(
    [recentItems, recentItems.where('senderId', '==', null)].map(
      async (query) => (await query.count().get()).data().count,
    ),
  );
  return (isRejected ? rejectedCount : totalCount - rejectedCount) >= MAIL_LIMITS.perTripPerHour;
}

/**
 * Creates the inbox item at `reference`, or counts another attempt on an existing one. Returns the
 * item, or null if its trip is marked deleted.
 */
export function openInboxItem(firestore, reference, fields) {
  return firestore.runTransaction(async (transaction) => {
    const tripReference = firestore.doc(`trips/${fields.tripId}`);
    const [trip, existingItem] = await transaction.getAll(tripReference, reference);
    if (!trip.exists || trip.get('deletedAt')) return null;
    const item = existingItem.data() ?? { ...fields, bookingIds: [], attemptCount: 0 };
    const openedItem = { ...item, attemptCount: item.attemptCount + 1 };
    transaction.set(reference, toDocumentData(openedItem));
    return openedItem;
  });
}

function settleInboxItem(firestore, reference) {
  return firestore.runTransaction(async (transaction) => {
    const item = await transaction.get(reference);
    if (item.get('state') !== 'needs_review') return;
    const bookings = await transaction.getAll(
      ...item.get('bookingIds').map((id) => firestore.doc(`bookings/${id}`)),
    );
    if (bookings.some((booking) => booking.exists && needsReview(fromSnapshot(booking)))) return;
    transaction.update(reference, { state: 'added', error: null });
  });
}

/** Turns each inbox item that lists `bookingId` to `added` if none of its bookings needs review. */
export async function settleInboxItems({ firestore }, bookingId) {
  const items = await firestore
    .collection('inboundEmails')
    .where('bookingIds', 'array-contains', bookingId)
    .get();
  await Promise.all(items.docs.map(({ ref }) => settleInboxItem(firestore, ref)));
}
