import { fromSnapshot, getMembershipId } from '../../domain/documents.js';
import { createRefusal } from './callable.js';

export function getMembershipReference(firestore, { tripId, userId }) {
  return firestore.doc(`memberships/${getMembershipId(tripId, userId)}`);
}

/** Returns the profile of `userId`. An ID token outlives its account by up to an hour. */
export async function requireProfile(firestore, userId, reader = firestore) {
  const [snapshot] = await reader.getAll(firestore.doc(`users/${userId}`));
  if (!snapshot.exists) {
    throw createRefusal('unauthenticated', 'signed-out', `userId ${userId} has no profile`);
  }
  return fromSnapshot(snapshot);
}

/**
 * Returns `{ trip, membership }`, or throws unless `userId` is a member of a trip that is not marked
 * deleted. `reader` is a Transaction or the Firestore instance.
 */
export async function requireMember(firestore, { tripId, userId }, reader = firestore) {
  const [tripSnapshot, membershipSnapshot] = await reader.getAll(
    firestore.doc(`trips/${tripId}`),
    getMembershipReference(firestore, { tripId, userId }),
  );
  if (!tripSnapshot.exists || tripSnapshot.get('deletedAt') || !membershipSnapshot.exists) {
    throw createRefusal(
      'permission-denied',
      'not-member',
      `userId ${userId} is not a member of tripId ${tripId}`,
    );
  }
  return { trip: fromSnapshot(tripSnapshot), membership: fromSnapshot(membershipSnapshot) };
}

/** Like `requireMember`, for the organizer only. */
export async function requireOrganizer(firestore, { tripId, userId }, reader = firestore) {
  const access = await requireMember(firestore, { tripId, userId }, reader);
  if (access.membership.role !== 'organizer') {
    throw createRefusal(
      'permission-denied',
      'not-organizer',
      `userId ${userId} is not the organizer of tripId ${tripId}`,
    );
  }
  return access;
}
