import { requireMember } from '../common/access.js';
import { importBookings } from './importBookings.js';
import { runImportTransaction } from './importTransaction.js';
import { joinSentences } from './notices.js';

/** Stores the bookings of a photo. The user has just confirmed them, so they date from now. */
export async function saveImportedBookings({ firestore }, { tripId, userId, bookings }) {
  // Checked again in the transaction; this keeps a non-member from taking the trip's lease.
  await requireMember(firestore, { tripId, userId });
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
  return runImportTransaction(firestore, tripId, async (transaction) => {
    const result = await importBookings(firestore, transaction, request);
    return {
      bookingIds: result.bookings.map(({ id }) => id),
      notice: joinSentences(result.notices),
    };
  });
}
