import { importBookings } from './importBookings.js';
import { joinSentences } from './notices.js';

/** Stores the bookings of a photo. The user has just confirmed them, so they date from now. */
export function saveImportedBookings({ firestore }, { tripId, userId, bookings }) {
  const request = {
    tripId,
    userId,
    source: 'photo',
    issuedAt: new Date().toISOString(),
    bookings: bookings.map((booking) => ({
      ...booking,
      reviewState: 'confirmed',
      reviewFields: [],
      isCancelled: false,
    })),
  };
  return firestore.runTransaction(async (transaction) => {
    const result = await importBookings(firestore, transaction, request);
    return {
      bookingIds: result.bookings.map(({ id }) => id),
      notice: joinSentences(result.notices),
    };
  });
}
