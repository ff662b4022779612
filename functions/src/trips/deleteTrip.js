import { getMembershipReference, requireOrganizer } from '../common/access.js';
import { deleteMatches } from '../common/bulkWrites.js';

/** The top-level collections, other than memberships, whose documents carry `tripId`. */
const TRIP_COLLECTIONS = [
  'bookings',
  'wishItems',
  'warnings',
  'flightStatus',
  'inboundEmails',
  'alerts',
  'rateLimits',
];

/**
 * Sets `deletedAt`, which stops every other writer, and removes the other members in the same
 * commit, so that their apps close the trip at once. Returns false if the trip does not exist.
 */
function markTripDeleted(firestore, { tripId, userId }) {
  return firestore.runTransaction(async (transaction) => {
    const trip = await transaction.get(firestore.doc(`trips/${tripId}`));
    if (!trip.exists) return false;
    if (trip.get('deletedAt') && trip.get('ownerId') === userId) return true;
    await requireOrganizer(firestore, { tripId, userId }, transaction);
    const memberships = await transaction.get(
      firestore.collection('memberships').where('tripId', '==', tripId),
    );
    for (const membership of memberships.docs) {
      if (membership.get('userId') !== userId) transaction.delete(membership.ref);
    }
    transaction.update(trip.ref, { deletedAt: new Date(), memberCount: 1 });
    return true;
  });
}

/** The trip and the organizer's membership go last, so that an interrupted run can be repeated. */
async function purgeTrip(firestore, { tripId, userId }) {
  const tripReference = firestore.doc(`trips/${tripId}`);
  const queries = [
    ...TRIP_COLLECTIONS.map((name) => firestore.collection(name)),
    firestore.collectionGroup('votes'),
    tripReference.collection('private'),
  ];
  for (const query of queries) await deleteMatches(query.where('tripId', '==', tripId));
  await firestore
    .batch()
    .delete(getMembershipReference(firestore, { tripId, userId }))
    .delete(tripReference)
    .commit();
}

export async function deleteTrip({ firestore }, organizer) {
  if (await markTripDeleted(firestore, organizer)) await purgeTrip(firestore, organizer);
}

/** Finishes interrupted deletions. The app hides a marked trip, so its organizer cannot retry. */
export async function purgeDeletedTrips({ firestore }) {
  const trips = await firestore.collection('trips').where('deletedAt', '<=', new Date()).get();
  for (const trip of trips.docs) {
    await purgeTrip(firestore, { tripId: trip.id, userId: trip.get('ownerId') });
  }
}
