// Writes users, trips and bookings directly, for demo data, tests and benchmarks.
import { randomBytes, randomUUID } from 'node:crypto';
import { getMembershipId, toDocumentData } from '../functions/domain/documents.js';
import { DEFAULT_NOTIFICATIONS } from '../functions/domain/userSchema.js';

/** Creates an account with a verified address, and its profile. Returns the profile. */
export async function seedUser({ auth, firestore }, { id = randomUUID(), ...fields } = {}) {
  const profile = {
    displayName: 'Ana Example',
    email: `user-${id}@example.com`,
    nationality: null,
    notifications: DEFAULT_NOTIFICATIONS,
    senderAddresses: [],
    pushToken: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  await auth.createUser({ uid: id, email: profile.email, emailVerified: true });
  await firestore.doc(`users/${id}`).set(toDocumentData(profile));
  return { id, ...profile };
}

/** Creates a trip with its invite and memberships. Returns the trip and its `inviteToken`. */
export async function seedTrip(
  { firestore },
  { organizer, members = [], id = randomUUID(), ...fields },
) {
  const now = new Date().toISOString();
  const inviteToken = randomBytes(16).toString('hex');
  const trip = {
    name: 'Lisbon',
    startDate: null,
    endDate: null,
    color: null,
    ownerId: organizer.id,
    inboxAlias: randomBytes(5).toString('hex'),
    memberCount: members.length + 1,
    warningCount: 0,
    deletedAt: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  const batch = firestore.batch();
  batch.set(firestore.doc(`trips/${id}`), toDocumentData(trip));
  batch.set(firestore.doc(`trips/${id}/private/invite`), { tripId: id, inviteToken });
  for (const { id: userId, displayName } of [organizer, ...members]) {
    const role = userId === organizer.id ? 'organizer' : 'member';
    batch.set(
      firestore.doc(`memberships/${getMembershipId(id, userId)}`),
      toDocumentData({ tripId: id, userId, role, displayName, joinedAt: now }),
    );
  }
  await batch.commit();
  return { id, inviteToken, ...trip };
}

/** Stores `bookings` (see bookingBuilders.js) in `trip`, by default as its organizer's. */
export async function seedBookings({ firestore }, trip, bookings) {
  const storedBookings = bookings.map((booking) => ({
    ...booking,
    tripId: trip.id,
    createdBy: booking.createdBy ?? trip.ownerId,
  }));
  const batch = firestore.batch();
  for (const { id, ...booking } of storedBookings) {
    batch.set(firestore.doc(`bookings/${id}`), toDocumentData(booking));
  }
  await batch.commit();
  return storedBookings;
}
