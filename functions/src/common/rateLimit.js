import { HOUR_MS } from '../../domain/time.js';
import { hashText } from './hash.js';

/**
 * Records one use of `key` and returns true, or returns false if `limit` uses fell in the last hour.
 * `owner` (`{ tripId }` or `{ userId }`) lets a cascading delete find the counter.
 */
export function consumeHourlyQuota(firestore, { key, limit, owner = {}, now = Date.now() }) {
  const reference = firestore.doc(`rateLimits/${hashText(key)}`);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const useTimes = (snapshot.get('useTimes') ?? []).filter((time) => time > now - HOUR_MS);
    if (useTimes.length >= limit) return false;
    transaction.set(reference, {
      ...owner,
      useTimes: [...useTimes, now],
      expiresAt: new Date(now + HOUR_MS),
    });
    return true;
  });
}
