import { randomUUID } from 'node:crypto';
import { CONTENT_FIELD_NAMES } from '../../domain/bookingSchema.js';
import { toDocumentData } from '../../domain/documents.js';
import { planImport } from '../../domain/importPlan.js';
import { getMembershipReference, requireMember } from '../common/access.js';
import { hashText } from '../common/hash.js';
import { listCandidateBookings, listNearbyBookings } from './candidateQueries.js';
import { describeRemarks } from './notices.js';

/** Adds `fingerprint`, by which a stored booking recognizes this content even after an edit. */
function addFingerprint(booking) {
  const fields = [...CONTENT_FIELD_NAMES, 'barcodes', 'isCancelled'].map((field) => booking[field]);
  return { ...booking, fingerprint: hashText(JSON.stringify(fields)).slice(0, 20) };
}

/** The names of the members who may edit `booking`: its creator, if still a member, and the organizer. */
async function listEditorNames(firestore, trip, booking) {
  const memberships = await firestore.getAll(
    ...[...new Set([booking.createdBy, trip.ownerId])].map((userId) =>
      getMembershipReference(firestore, { tripId: trip.id, userId }),
    ),
  );
  return memberships.map((membership) => membership.get('displayName')).filter(Boolean);
}

/**
 * Matches `bookings` against the trip's and writes the result in `transaction`, which must not have
 * written yet. Throws the refusal `not-member` if `userId` is none, or the trip is marked deleted.
 *
 * @param issuedAt when the vendor issued these values, or null if unknown
 * @returns `{ bookings, notices }`: the created and matched bookings, and sentences for the user
 */
export async function importBookings(firestore, transaction, request) {
  const { tripId, userId, source, issuedAt } = request;
  const incomingBookings = request.bookings.map(addFingerprint);
  const { trip, membership } = await requireMember(firestore, { tripId, userId }, transaction);
  const tripBookings = firestore.collection('bookings').where('tripId', '==', tripId);
  const [storedBookings, nearbyBookings] = await Promise.all([
    listCandidateBookings(transaction, tripBookings, incomingBookings),
    listNearbyBookings(tripBookings, incomingBookings),
  ]);

  const outcomes = planImport(storedBookings, incomingBookings, {
    tripId,
    userId,
    isOrganizer: membership.role === 'organizer',
    source,
    issuedAt,
    now: new Date().toISOString(),
    nearbyBookings: [...incomingBookings, ...nearbyBookings],
    createId: randomUUID,
  });
  const notices = await describeRemarks(outcomes, (booking) =>
    listEditorNames(firestore, trip, booking),
  );

  const bookings = outcomes.map(({ booking }) => booking);
  for (const { id, ...data } of bookings.filter((booking) => !storedBookings.includes(booking))) {
    transaction.set(firestore.doc(`bookings/${id}`), toDocumentData(data));
  }
  return { bookings, notices };
}
