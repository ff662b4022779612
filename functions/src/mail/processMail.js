import { logger } from 'firebase-functions/v2';
import { needsReview } from '../../domain/importPlan.js';
import { importBookings } from '../imports/importBookings.js';
import { runImportTransaction } from '../imports/importTransaction.js';
import { describeReview, joinSentences } from '../imports/notices.js';

const EXTRACTION_TIMEOUT_MS = 60_000;
// A mail that keeps crashing the function must not stay `processing` for days.
export const MAX_ATTEMPT_COUNT = 5;

const UNREADABLE_MAIL = {
  bookings: [],
  mailDate: null,
  problems: [{ message: 'Couldn’t read this email' }],
};

async function extractBookings(rawMail, { now, attemptCount }) {
  if (attemptCount > MAX_ATTEMPT_COUNT) return UNREADABLE_MAIL;
  const { extractFromMail } = await import('../extraction/index.js');
  try {
    return await extractFromMail(rawMail, {
      referenceDate: now.slice(0, 10),
      signal: AbortSignal.timeout(EXTRACTION_TIMEOUT_MS),
    });
  } catch (error) {
    logger.error('extractFromMail failed', error);
    return UNREADABLE_MAIL;
  }
}

function buildItemResult(extraction, { bookings, notices }) {
  const problemMessages = [...new Set(extraction.problems.map(({ message }) => message))];
  if (bookings.length === 0) {
    const reason =
      extraction.bookings.length > 0
        ? 'This email cancels a booking that isn’t in this trip'
        : (joinSentences(problemMessages) ?? 'No booking found in this email');
    return { state: 'failed', error: reason };
  }
  const bookingToReview = bookings.find(needsReview);
  const reviewMessages = bookingToReview ? [describeReview(bookingToReview)] : [];
  return {
    state: bookingToReview ? 'needs_review' : 'added',
    bookingIds: bookings.map(({ id }) => id),
    error: joinSentences([...reviewMessages, ...notices, ...problemMessages]),
  };
}

/**
 * Imports the mail of the `processing` inbox item at `reference`. The bookings and the item's final
 * state are one commit, so a failed run can be repeated and a simultaneous run has no effect.
 */
export async function processMail(firestore, reference, { item, rawMail, now }) {
  const extraction = await extractBookings(rawMail, { now, attemptCount: item.attemptCount });
  const { bookings, mailDate } = extraction;
  await runImportTransaction(firestore, item.tripId, async (transaction) => {
    if ((await transaction.get(reference)).get('state') !== 'processing') return;
    const result = await importBookings(firestore, transaction, {
      tripId: item.tripId,
      userId: item.senderId,
      source: 'email',
      // A date in the future would outrank every later correction.
      issuedAt: mailDate > now ? now : mailDate,
      bookings,
    });
    transaction.update(reference, buildItemResult(extraction, result));
  });
}
