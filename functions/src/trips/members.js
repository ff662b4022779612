import { FieldValue } from 'firebase-admin/firestore';
import { TRIP_LIMITS } from '../../domain/limits.js';
import { getMembershipReference, requireOrganizer, requireProfile } from '../common/access.js';
import { deleteMatches } from '../common/bulkWrites.js';
import { createRefusal } from '../common/callable.js';
import {
  createInviteRefusal,
  findInvitedTrip,
  getInviteReference,
  writeInviteToken,
} from './invites.js';

// Shown until the user chooses a name, which syncDisplayName then copies.
const DEFAULT_DISPLAY_NAME = 'Traveler';

export function writeMembership(firestore, transaction, { tripId, profile, role }) {
  transaction.create(getMembershipReference(firestore, { tripId, userId: profile.id }), {
    tripId,
    userId: profile.id,
    role,
    displayName: profile.displayName ?? DEFAULT_DISPLAY_NAME,
    joinedAt: new Date(),
  });
}

export async function joinTrip({ firestore }, { userId, inviteToken }) {
  const invitedTrip = await findInvitedTrip(firestore, inviteToken);
  if (!invitedTrip) throw createInviteRefusal();
  const { tripId } = invitedTrip;
  await firestore.runTransaction(async (transaction) => {
    const [trip, invite, membership] = await transaction.getAll(
      firestore.doc(`trips/${tripId}`),
      getInviteReference(firestore, tripId),
      getMembershipReference(firestore, { tripId, userId }),
    );
    // A reset or a deletion may have committed since findInvitedTrip.
    if (invite.get('inviteToken') !== inviteToken || trip.get('deletedAt')) {
      throw createInviteRefusal();
    }
    if (membership.exists) return;
    if (trip.get('memberCount') >= TRIP_LIMITS.members) {
      const message = `tripId ${tripId} reached its limit of ${TRIP_LIMITS.members} members`;
      throw createRefusal('resource-exhausted', 'trip-full', message);
    }
    const profile = await requireProfile(firestore, userId, transaction);
    writeMembership(firestore, transaction, { tripId, profile, role: 'member' });
    transaction.update(trip.ref, { memberCount: FieldValue.increment(1) });
  });
  return { tripId };
}

/** Deletes the membership in `transaction`. Returns false if there is none. */
async function deleteMembership(firestore, transaction, { tripId, userId }) {
  const membership = await transaction.get(getMembershipReference(firestore, { tripId, userId }));
  if (!membership.exists) return false;
  if (membership.get('role') === 'organizer') {
    const message = `userId ${userId} is the organizer of tripId ${tripId}`;
    throw createRefusal('failed-precondition', 'organizer-cannot-leave', message);
  }
  transaction.delete(membership.ref);
  transaction.update(firestore.doc(`trips/${tripId}`), { memberCount: FieldValue.increment(-1) });
  return true;
}

async function deleteVotesAndAlerts(firestore, { tripId, userId }) {
  for (const query of [firestore.collectionGroup('votes'), firestore.collection('alerts')]) {
    await deleteMatches(query.where('tripId', '==', tripId).where('userId', '==', userId));
  }
}

/** Also resets the invite token, so that the removed member cannot rejoin with the old link. */
export async function removeMember({ firestore }, { userId, tripId, memberId }) {
  const member = { tripId, userId: memberId };
  await firestore.runTransaction(async (transaction) => {
    await requireOrganizer(firestore, { tripId, userId }, transaction);
    const wasMember = await deleteMembership(firestore, transaction, member);
    if (wasMember) writeInviteToken(firestore, transaction, tripId);
  });
  await deleteVotesAndAlerts(firestore, member);
}

export async function leaveTrip({ firestore }, member) {
  await firestore.runTransaction((transaction) => deleteMembership(firestore, transaction, member));
  await deleteVotesAndAlerts(firestore, member);
}
