import { MAIL_LIMITS, PHOTO_LIMITS } from '../../domain/limits.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Limits on one part of a mail. The limits on a whole mail or photo are in `domain/limits.js`. */
export const PART_LIMITS = {
  htmlCharacters: 2 * MEGABYTE,
  htmlTags: 50_000,
  textCharacters: 200_000,
  calendarBytes: 512 * KILOBYTE,
  passBytes: 512 * KILOBYTE,
  passesPerBundle: 20,
  pdfPages: 20,
  bookings: 100,
  // A booking may have a draft for each traveler and source.
  drafts: 500,
  timeoutMs: 15_000,
  mailTimeoutMs: 40_000,
  memoryBytes: 512 * MEGABYTE,
  processBytes: 1400 * MEGABYTE,
};

// Each completes a sentence that begins with the name of the part.
const PREDICATES = {
  'mail-too-large': `is larger than ${MAIL_LIMITS.bytes / MEGABYTE} MB, so it wasn’t read.`,
  'too-many-attachments': `has more than ${MAIL_LIMITS.attachments} attachments, so only the first ${MAIL_LIMITS.attachments} were read.`,
  'nested-too-deeply': `is forwarded more than ${MAIL_LIMITS.depth} levels deep, so it wasn’t read.`,
  'too-many-bookings': `lists more than ${PART_LIMITS.bookings} bookings, so only the first ${PART_LIMITS.bookings} were read.`,
  'text-too-long': 'is too long, so only its beginning was read.',
  'calendar-too-large': `is larger than ${PART_LIMITS.calendarBytes / KILOBYTE} KB, so it wasn’t read.`,
  'archive-too-large': `unpacks to more than a Wallet pass should (${PART_LIMITS.passBytes / KILOBYTE} KB of text, ${PART_LIMITS.passesPerBundle} passes), so it wasn’t read.`,
  'pdf-encrypted': 'is protected by a password, so it couldn’t be read.',
  'pdf-too-long': `has more than ${PART_LIMITS.pdfPages} pages, so only the first ${PART_LIMITS.pdfPages} were read.`,
  'image-too-large': `is larger than ${PHOTO_LIMITS.bytes / MEGABYTE} MB or ${PHOTO_LIMITS.pixels / 1e6} megapixels, so it wasn’t read.`,
  'image-unsupported': 'isn’t a readable JPEG or PNG picture.',
  'part-damaged': 'is damaged or incomplete, so it couldn’t be read.',
  'part-too-complex': 'needed too much time or memory, so it wasn’t read.',
};

/** An expected fault of the input. `code` selects the sentence that the traveler sees. */
export class ExtractionError extends Error {
  constructor(code, options) {
    super(`Extraction failed with code ${code}`, options);
    this.code = code;
  }
}

/** Returns `{ code, message }`. `partName` begins the sentence: "This email" or “ticket.pdf”. */
export function createProblem(code, partName) {
  return { code, message: `${partName} ${PREDICATES[code]}` };
}
