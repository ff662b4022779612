// The organizer's changes to bookings that other members own.
import { buildTombstone, fromSnapshot, toDocumentData } from '../../domain/documents.js';
import { requireOrganizer } from '../common/access.js';
import { createRefusal } from '../common/callable.js';
import { clampEditTime } from '../common/editTime.js';

/** Returns the booking, or null if it is missing, deleted or in another trip. */
async function findBooking(transaction, reference, tripId) {
  const snapshot = await transaction.get(reference);
  const isInTrip = snapshot.get('tripId') === tripId && !snapshot.get('deletedAt');
  return isInTrip ? fromSnapshot(snapshot) : null;
}

export async function updateMemberBooking(
  { firestore },
  { userId, tripId, bookingId, content, editedAt },
) {
  const reference = firestore.doc(`bookings/${bookingId}`);
  await firestore.runTransaction(async (transaction) => {
    await requireOrganizer(firestore, { tripId, userId }, transaction);
    const booking = await findBooking(transaction, reference, tripId);
    if (!booking) {
      const message = `tripId ${tripId} has no bookingId ${bookingId}`;
      throw createRefusal('not-found', 'booking-deleted', message);
    }
    const updatedAt = clampEditTime(editedAt);
    if (updatedAt < booking.updatedAt) {
      const message = `editedAt ${updatedAt} is before updatedAt ${booking.updatedAt}`;
      throw createRefusal('failed-precondition', 'edit-superseded', message);
    }
    const changes = { ...content, reviewState: 'confirmed', updatedAt };
    transaction.update(reference, toDocumentData(changes));
  });
}

export async function deleteMemberBooking({ firestore }, { userId, tripId, bookingId }) {
  const reference = firestore.doc(`bookings/${bookingId}`);
  await firestore.runTransaction(async (transaction) => {
    await requireOrganizer(firestore, { tripId, userId }, transaction);
    const booking = await findBooking(transaction, reference, tripId);
    if (!booking) return;
    transaction.set(reference, toDocumentData(buildTombstone(booking, new Date().toISOString())));
  });
}
