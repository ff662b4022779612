import { deleteMatches, updateMatches } from '../common/bulkWrites.js';
import { deleteTrip } from '../trips/deleteTrip.js';
import { leaveTrip } from '../trips/members.js';

const USER_COLLECTIONS = ['alerts', 'rateLimits', 'signInCodes'];

/**
 * Deletes the user's own trips, memberships, votes, alerts and profile. Their bookings and ideas
 * in other trips stay. The account goes last, so that an interrupted call can be repeated.
 */
export async function deleteAccount(context, { userId }) {
  const { firestore, auth } = context;
  const ownTrips = await firestore.collection('trips').where('ownerId', '==', userId).get();
  for (const { id } of ownTrips.docs) await deleteTrip(context, { tripId: id, userId });

  const memberships = await firestore.collection('memberships').where('userId', '==', userId).get();
  for (const membership of memberships.docs) {
    await leaveTrip(context, { tripId: membership.get('tripId'), userId });
  }

  await deleteMatches(firestore.collectionGroup('votes').where('userId', '==', userId));
  for (const name of USER_COLLECTIONS) {
    await deleteMatches(firestore.collection(name).where('userId', '==', userId));
  }
  await updateMatches(firestore.collection('inboundEmails').where('senderId', '==', userId), {
    sender: 'Former member',
    senderId: null,
  });
  await firestore.doc(`users/${userId}`).delete();
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
