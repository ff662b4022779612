import { once } from 'node:events';
import { logger } from 'firebase-functions/v2';
import { PHOTO_LIMITS } from '../../domain/limits.js';
import { createRefusal } from '../common/callable.js';
import { consumeHourlyQuota } from '../common/rateLimit.js';

const IMAGE_ERROR_CODES = ['image-too-large', 'image-unsupported'];

async function readBookings(ticketReader, image, { referenceDate, timeoutMs }) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // The race answers on time even while the reader is in a step that it cannot abort.
    return await Promise.race([
      ticketReader.read(image, { referenceDate, signal }),
      once(signal, 'abort').then(() => signal.throwIfAborted()),
    ]);
  } catch (error) {
    if (signal.aborted) {
      const message = `ticketReader.read exceeded timeoutMs=${timeoutMs}`;
      throw createRefusal('deadline-exceeded', 'read-timeout', message);
    }
    if (IMAGE_ERROR_CODES.includes(error.code)) {
      throw createRefusal('invalid-argument', error.code, error.message);
    }
    logger.error('ticketReader.read failed', error);
    return [];
  }
}

/** Returns the `bookings` on a ticket photo. It stores neither them nor the photo. */
export async function readTicket(
  { firestore, ticketReader },
  { userId, imageBase64, referenceDate },
  { timeoutMs = PHOTO_LIMITS.timeoutMs } = {},
) {
  const byteCount = Buffer.byteLength(imageBase64, 'base64');
  if (byteCount > PHOTO_LIMITS.bytes) {
    const message = `imageBase64 holds ${byteCount} bytes; the limit is ${PHOTO_LIMITS.bytes}`;
    throw createRefusal('invalid-argument', 'image-too-large', message);
  }
  const limit = PHOTO_LIMITS.perUserPerHour;
  const quota = { key: `readTicket:${userId}`, limit, owner: { userId } };
  if (!(await consumeHourlyQuota(firestore, quota))) {
    const message = `userId ${userId} has read ${limit} photos in the last hour`;
    throw createRefusal('resource-exhausted', 'too-many-photos', message);
  }
  const image = Buffer.from(imageBase64, 'base64');
  const bookings = await readBookings(ticketReader, image, { referenceDate, timeoutMs });
  if (bookings.length === 0) {
    throw createRefusal('not-found', 'ticket-unreadable', 'imageBase64 shows no readable booking');
  }
  return { bookings };
}
