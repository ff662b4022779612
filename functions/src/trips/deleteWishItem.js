import { requireMember } from '../common/access.js';
import { deleteMatches } from '../common/bulkWrites.js';
import { createRefusal } from '../common/callable.js';

/** The idea goes before its votes, because the rules refuse a vote for a missing idea. */
export async function deleteWishItem({ firestore }, { userId, tripId, wishItemId }) {
  await requireMember(firestore, { tripId, userId });
  const reference = firestore.doc(`wishItems/${wishItemId}`);
  const wish = await reference.get();
  if (wish.exists) {
    if (wish.get('tripId') !== tripId || wish.get('authorId') !== userId) {
      const message = `userId ${userId} is not the author of wishItemId ${wishItemId} in tripId ${tripId}`;
      throw createRefusal('permission-denied', 'not-author', message);
    }
    await reference.delete();
  }
  await deleteMatches(reference.collection('votes').where('tripId', '==', tripId));
}
