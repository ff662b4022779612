// Sends one queued mutation. Each sender is safe to repeat, since the app may be killed between the
// write and its removal from the queue.
import { doc, runTransaction } from 'firebase/firestore';
import { buildTombstone, fromSnapshot, toDocumentData } from '../../functions/domain/documents.js';
import { callFunction } from './functions.js';
import { ServiceError, throwServiceError } from './serviceError.js';

/** Unlike `setDoc`, a transaction rejects when offline. The queue does the retrying. */
function commitWrite({ firestore }, path, write) {
  const reference = doc(firestore, path);
  return runTransaction(firestore, async (transaction) => write(transaction, reference), {
    maxAttempts: 1,
  }).catch(throwServiceError);
}

async function readDocument(transaction, reference) {
  const snapshot = await transaction.get(reference);
  return snapshot.exists() ? fromSnapshot(snapshot) : null;
}

function updateFields(firebase, path, fields) {
  return commitWrite(firebase, path, (transaction, reference) =>
    transaction.update(reference, toDocumentData(fields)),
  );
}

function compareAndUpdate(firebase, path, fields) {
  return commitWrite(firebase, path, async (transaction, reference) => {
    const stored = await readDocument(transaction, reference);
    if (!stored || stored.deletedAt)
      throw new ServiceError('booking-deleted', `${path} is deleted`);
    if (stored.updatedAt > fields.updatedAt) {
      throw new ServiceError(
        'edit-superseded',
        `${path} has updatedAt ${stored.updatedAt} > ${fields.updatedAt}`,
      );
    }
    transaction.update(reference, toDocumentData(fields));
  });
}

/** The rules refuse a stale edit, so only a refused one needs the read that finds the reason. */
function updateIfNewer(firebase, path, fields) {
  return updateFields(firebase, path, fields).catch((error) => {
    if (error.code !== 'not-allowed') throw error;
    return compareAndUpdate(firebase, path, fields);
  });
}

async function createBooking(firebase, { tripId, targetId, userId, payload, updatedAt }) {
  const path = `bookings/${targetId}`;
  const booking = {
    ...payload,
    tripId,
    createdBy: userId,
    source: 'manual',
    reviewState: 'confirmed',
    updatedAt,
  };
  try {
    await commitWrite(firebase, path, (transaction, reference) =>
      transaction.set(reference, toDocumentData(booking)),
    );
  } catch (error) {
    // The rules refuse a repeated creation once someone has edited or deleted the booking.
    const isAlreadyCreated =
      error.code === 'not-allowed' && (await commitWrite(firebase, path, readDocument));
    if (!isAlreadyCreated) throw error;
  }
}

function updateBooking(firebase, { tripId, targetId, isOwnDocument, payload, updatedAt }) {
  if (!isOwnDocument) {
    const input = { tripId, bookingId: targetId, content: payload, editedAt: updatedAt };
    return callFunction(firebase, 'updateMemberBooking', input);
  }
  return updateIfNewer(firebase, `bookings/${targetId}`, {
    ...payload,
    reviewState: 'confirmed',
    updatedAt,
  });
}

function deleteBooking(firebase, { tripId, targetId, isOwnDocument, updatedAt }) {
  if (!isOwnDocument)
    return callFunction(firebase, 'deleteMemberBooking', { tripId, bookingId: targetId });
  return commitWrite(firebase, `bookings/${targetId}`, async (transaction, reference) => {
    const stored = await readDocument(transaction, reference);
    if (!stored || stored.deletedAt) return;
    transaction.set(reference, toDocumentData(buildTombstone(stored, updatedAt)));
  });
}

function createWish(firebase, { tripId, targetId, userId, payload, updatedAt }) {
  const wishItem = toDocumentData({ ...payload, tripId, authorId: userId, createdAt: updatedAt });
  return commitWrite(firebase, `wishItems/${targetId}`, (transaction, reference) =>
    transaction.set(reference, wishItem),
  );
}

function setVote(firebase, { tripId, targetId, userId, payload }) {
  return commitWrite(firebase, `wishItems/${targetId}/votes/${userId}`, (transaction, reference) =>
    payload.hasVoted
      ? transaction.set(reference, { tripId, wishItemId: targetId, userId })
      : transaction.delete(reference),
  );
}

const SENDERS = {
  createBooking,
  updateBooking,
  deleteBooking,
  createWish,
  setVote,
  createTrip: (firebase, { tripId, payload, updatedAt }) =>
    callFunction(firebase, 'createTrip', { tripId, trip: payload, editedAt: updatedAt }),
  updateTrip: (firebase, { tripId, payload, updatedAt }) =>
    updateIfNewer(firebase, `trips/${tripId}`, { ...payload, updatedAt }),
  deleteWish: (firebase, { tripId, targetId }) =>
    callFunction(firebase, 'deleteWishItem', { tripId, wishItemId: targetId }),
  setWarningDismissed: (firebase, { tripId, targetId, payload }) =>
    callFunction(firebase, 'dismissWarning', { tripId, key: targetId, ...payload }),
  updateProfile: (firebase, { userId, payload }) =>
    updateFields(firebase, `users/${userId}`, payload),
  markAlertRead: (firebase, { targetId, updatedAt }) =>
    updateFields(firebase, `alerts/${targetId}`, { readAt: updatedAt }),
};

export function sendMutation(firebase, mutation) {
  return SENDERS[mutation.type](firebase, mutation);
}
