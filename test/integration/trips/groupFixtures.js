// Users, trips and assertions shared by the tests of the account, trip and booking functions.
import { seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { fromSnapshot } from '../../../functions/domain/documents.js';
import { admin, connectClient } from '../../support/emulators.js';

/** Returns a new user's profile together with their signed-in clients. */
export async function connectUser(fields) {
  const user = await seedUser(admin, fields);
  return { ...user, ...(await connectClient(user)) };
}

/** Returns three signed-in users, and `createTrip(fields)`, which seeds a trip of the first two. */
export async function connectGroup() {
  const organizer = await connectUser({ displayName: 'Ana' });
  const member = await connectUser({ displayName: 'Ben' });
  const outsider = await connectUser({ displayName: 'Cleo' });
  const createTrip = (fields) => seedTrip(admin, { organizer, members: [member], ...fields });
  return { organizer, member, outsider, createTrip };
}

/** Returns the document at `path` as plain JSON, or null. */
export async function readDocument(path, { firestore } = admin) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.exists ? fromSnapshot(snapshot) : null;
}

/** Returns the documents of the collection group `name` that belong to `trip`. */
export async function listTripDocuments(name, trip, { firestore } = admin) {
  const snapshot = await firestore.collectionGroup(name).where('tripId', '==', trip.id).get();
  return snapshot.docs.map(fromSnapshot);
}

/** Stores an idea by `author` with one vote from each of `voters`. Returns its id. */
export async function seedWish({ firestore }, trip, { author, voters }) {
  const tripId = trip.id;
  const wish = await firestore.collection('wishItems').add({ tripId, authorId: author.id });
  for (const { id: userId } of voters) {
    await wish.collection('votes').doc(userId).set({ tripId, wishItemId: wish.id, userId });
  }
  return wish.id;
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}
