// The entry points of extraction. docs/import.md describes the stages.
import { assembleBookings } from './assemble/assembleBookings.js';
import { detectFileKind } from './decode/fileKind.js';
import { createProblem, PART_LIMITS } from './problems.js';
import { readImageFile } from './readImage.js';
import { createJob, readImages, readPart } from './readMail.js';

function createContext(referenceDate = new Date().toISOString().slice(0, 10)) {
  return { referenceDate, subject: '', senderName: '', sentAt: null, isOcr: false };
}

/** The date of the innermost mail or, of several at that depth, the latest. */
function findMailDate(originals) {
  const [original] = originals.toSorted(
    (first, second) => second.depth - first.depth || second.instant.localeCompare(first.instant),
  );
  return original?.instant ?? null;
}

async function extractFromPart(part, { referenceDate, signal }) {
  const job = createJob(signal);
  await readPart(job, { ...part, context: createContext(referenceDate), depth: 0 });
  if (job.images.length + job.scans.length > 0) {
    const isConfirmed = (booking) => booking.reviewState === 'confirmed';
    await readImages(job, !assembleBookings(job.readings).some(isConfirmed));
  }
  const bookings = assembleBookings(job.readings);
  if (bookings.length > PART_LIMITS.bookings) {
    job.problems.push(createProblem('too-many-bookings', part.partName));
  }
  return {
    bookings: bookings.slice(0, PART_LIMITS.bookings),
    mailDate: findMailDate(job.originals),
    problems: [...new Map(job.problems.map((problem) => [problem.message, problem])).values()],
  };
}

/**
 * Returns `{ bookings, mailDate, problems }` for a raw RFC 5322 message. `mailDate` is the instant
 * of the original mail, or null; `referenceDate` supplies missing years only in that case. A fault
 * of the input becomes a problem. The promise rejects only when `signal` aborts.
 */
export function extractFromMail(content, options = {}) {
  return extractFromPart({ kind: 'mail', content, partName: 'This email' }, options);
}

/** As `extractFromMail`, for a mail, PDF, picture, calendar or Wallet pass. */
export function extractFromFile(content, options = {}) {
  const kind = detectFileKind({ content }) ?? 'mail';
  return extractFromPart({ kind, content, partName: 'This file' }, options);
}

/** Returns the bookings in a JPEG or PNG photo. A fault rejects with an ExtractionError. */
export async function extractFromPhoto(content, { referenceDate, signal } = {}) {
  return assembleBookings([await readImageFile(content, createContext(referenceDate), signal)]);
}
