import { randomBytes } from 'node:crypto';
import { fromSnapshot } from '../../domain/documents.js';
import { getMembershipReference, requireOrganizer } from '../common/access.js';
import { createRefusal } from '../common/callable.js';

// Example: "9f86d081884c7d659a2feaa0c55ad015".
const INVITE_TOKEN = /^[0-9a-f]{32}$/;

export function getInviteReference(firestore, tripId) {
  return firestore.doc(`trips/${tripId}/private/invite`);
}

/** Writes a new token for `tripId` in `transaction`, and returns it. */
export function writeInviteToken(firestore, transaction, tripId) {
  const inviteToken = randomBytes(16).toString('hex');
  transaction.set(getInviteReference(firestore, tripId), { tripId, inviteToken });
  return inviteToken;
}

export function createInviteRefusal() {
  return createRefusal('not-found', 'invite-invalid', 'inviteToken matches no trip');
}

/** Returns the public facts of the trip that `inviteToken` opens, or null. */
export async function findInvitedTrip(firestore, inviteToken) {
  if (!INVITE_TOKEN.test(inviteToken)) return null;
  const invites = await firestore
    .collectionGroup('private')
    .where('inviteToken', '==', inviteToken)
    .limit(1)
    .get();
  if (invites.empty) return null;
  const tripId = invites.docs[0].get('tripId');
  const tripSnapshot = await firestore.doc(`trips/${tripId}`).get();
  if (!tripSnapshot.exists || tripSnapshot.get('deletedAt')) return null;
  const { name, startDate, endDate, color, memberCount, ownerId } = fromSnapshot(tripSnapshot);
  const organizer = await getMembershipReference(firestore, { tripId, userId: ownerId }).get();
  const organizerName = organizer.get('displayName');
  return { tripId, name, startDate, endDate, color, organizerName, memberCount };
}

export async function getInvitePreview({ firestore }, { userId, inviteToken }) {
  const trip = await findInvitedTrip(firestore, inviteToken);
  if (!trip) throw createInviteRefusal();
  const membership = await getMembershipReference(firestore, { tripId: trip.tripId, userId }).get();
  return { ...trip, isMember: membership.exists };
}

export function resetInviteToken({ firestore }, { userId, tripId }) {
  return firestore.runTransaction(async (transaction) => {
    await requireOrganizer(firestore, { tripId, userId }, transaction);
    return { inviteToken: writeInviteToken(firestore, transaction, tripId) };
  });
}
