// Keeps the `warnings` collection and `warningCount` equal to the result of computeWarnings.
//
// `trips/{tripId}/private/warnings` holds `readTime`, the time at which the stored result read the
// bookings. A change at or before it is already reflected, and a result that read earlier is stale.
import { FieldValue } from 'firebase-admin/firestore';
import { fromSnapshot } from '../../domain/documents.js';
import { computeWarnings } from '../../domain/warnings.js';
import { requireOrganizer } from '../common/access.js';
import { hashText } from '../common/hash.js';

function getCheckpointReference(firestore, tripId) {
  return firestore.doc(`trips/${tripId}/private/warnings`);
}

function getWarningReference(firestore, { tripId, key }) {
  return firestore.doc(`warnings/${hashText(`${tripId}:${key}`)}`);
}

/** Returns the trip's snapshot, or null if it is deleted or its warnings already reflect `time`. */
async function findOutdatedTrip(firestore, { tripId, time }, reader = firestore) {
  const [trip, checkpoint] = await reader.getAll(
    firestore.doc(`trips/${tripId}`),
    getCheckpointReference(firestore, tripId),
  );
  if (!trip.exists || trip.get('deletedAt')) return null;
  // Timestamp.valueOf() orders timestamps at full precision.
  return time && checkpoint.exists && checkpoint.get('readTime') >= time ? null : trip;
}

/** Writes the difference between `storedDocuments` and `warnings`. Returns the undismissed count. */
function writeWarnings(firestore, transaction, { tripId, storedDocuments, warnings }) {
  const unstoredWarnings = new Map(warnings.map((warning) => [warning.key, warning]));
  let dismissedCount = 0;
  for (const stored of storedDocuments) {
    const isCurrent = unstoredWarnings.delete(stored.get('key'));
    if (!isCurrent) transaction.delete(stored.ref);
    else if (stored.get('dismissed')) dismissedCount++;
  }
  for (const warning of unstoredWarnings.values()) {
    const data = { ...warning, tripId, dismissed: false };
    transaction.set(getWarningReference(firestore, data), data);
  }
  return warnings.length - dismissedCount;
}

/**
 * Recomputes the warnings of `tripId`, unless they already reflect `changeTime`, an optional commit
 * Timestamp. Returns true if it stored a result.
 */
export async function refreshWarnings({ firestore }, { tripId, changeTime }) {
  if (!(await findOutdatedTrip(firestore, { tripId, time: changeTime }))) return false;
  // Read outside the transaction, so that no booking is locked. A later write has its own trigger.
  const snapshot = await firestore.collection('bookings').where('tripId', '==', tripId).get();
  const { readTime } = snapshot;
  const bookings = snapshot.docs.map(fromSnapshot);

  return firestore.runTransaction(async (transaction) => {
    const trip = await findOutdatedTrip(firestore, { tripId, time: readTime }, transaction);
    if (!trip) return false;
    const stored = await transaction.get(
      firestore.collection('warnings').where('tripId', '==', tripId),
    );
    const warningCount = writeWarnings(firestore, transaction, {
      tripId,
      storedDocuments: stored.docs,
      warnings: computeWarnings({ trip: fromSnapshot(trip), bookings }),
    });
    transaction.set(getCheckpointReference(firestore, tripId), { tripId, readTime });
    if (warningCount !== trip.get('warningCount')) transaction.update(trip.ref, { warningCount });
    return true;
  });
}

/** Dismisses or restores the warning with `key`. A warning that no longer applies is ignored. */
export async function dismissWarning(context, { userId, tripId, key, dismissed }) {
  const { firestore } = context;
  const reference = getWarningReference(firestore, { tripId, key });
  await requireOrganizer(firestore, { tripId, userId });
  // The app computes warnings itself, so it can show one before the trigger has stored it.
  if (!(await reference.get()).exists) await refreshWarnings(context, { tripId });

  await firestore.runTransaction(async (transaction) => {
    await requireOrganizer(firestore, { tripId, userId }, transaction);
    const warning = await transaction.get(reference);
    if (!warning.exists || warning.get('dismissed') === dismissed) return;
    transaction.update(reference, { dismissed });
    transaction.update(firestore.doc(`trips/${tripId}`), {
      warningCount: FieldValue.increment(dismissed ? -1 : 1),
    });
  });
}
