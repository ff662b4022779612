// Simultaneous imports into one trip lock the same bookings, and Firestore aborts all but one of
// them until their retries run out. A lease makes them take turns. Only the transaction guarantees
// correctness, so an expired lease is safe to take over.
import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';

const LEASE_DURATION_MS = 15_000;
const ACQUIRE_TIMEOUT_MS = 45_000;
const MIN_RETRY_DELAY_MS = 50;
const MAX_RETRY_DELAY_MS = 1000;

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

function ignoreConflict(error) {
  if (!CONFLICT_CODES.includes(error.code)) throw error;
  return null;
}

/** Returns the WriteResult of the acquired lease, or null while another import holds it. */
async function tryAcquireLease(reference, tripId) {
  const lease = await reference.get();
  const data = { tripId, expiresAt: new Date(lease.readTime.toMillis() + LEASE_DURATION_MS) };
  if (!lease.exists) return reference.create(data).catch(ignoreConflict);
  if (lease.get('expiresAt').toMillis() > lease.readTime.toMillis()) return null;
  return reference.update(data, { lastUpdateTime: lease.updateTime }).catch(ignoreConflict);
}

async function acquireLease(reference, tripId) {
  const deadline = Date.now() + ACQUIRE_TIMEOUT_MS;
  for (let attempt = 0; Date.now() < deadline; attempt++) {
    const result = await tryAcquireLease(reference, tripId);
    if (result) return result;
    await sleep(Math.random() * Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** attempt));
  }
  throw new Error(`${reference.path} is still held after ${ACQUIRE_TIMEOUT_MS} ms`);
}

/** Like `firestore.runTransaction(update)`, for one import into `tripId` at a time. */
export async function runImportTransaction(firestore, tripId, update) {
  const reference = firestore.doc(`trips/${tripId}/private/importLease`);
  const { writeTime } = await acquireLease(reference, tripId);
  try {
    return await firestore.runTransaction(update);
  } finally {
    await reference.delete({ lastUpdateTime: writeTime }).catch(ignoreConflict);
  }
}
