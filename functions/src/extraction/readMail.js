// Walks a mail and the mails attached to it. A fault in one part never stops the others.
import { MAIL_LIMITS } from '../../domain/limits.js';
import { applySentAt } from './decode/sentAt.js';
import { createProblem, ExtractionError, PART_LIMITS } from './problems.js';
import { readGrayscaleImage, readImageBarcodes, readImageFile } from './readImage.js';
import { runDocumentTask } from './workers/pool.js';

const MAX_FILENAME_LENGTH = 60;
// Smaller pictures are logos, icons or barcodes, and not photos of a ticket.
const MIN_PHOTO_BYTES = 12_000;
const MAX_OCR_IMAGE_COUNT = 3;
const MAX_BARCODE_IMAGE_COUNT = 12;

function getPartName({ filename }) {
  return filename ? `“${filename.slice(0, MAX_FILENAME_LENGTH)}”` : 'An attachment';
}

/** The state of one extraction. `signal` stops it, and the deadline skips its remaining parts. */
export function createJob(signal) {
  return {
    signal,
    deadlineMs: performance.now() + PART_LIMITS.mailTimeoutMs,
    readings: [],
    problems: [],
    originals: [],
    images: [],
    scans: [],
    attachmentCount: 0,
  };
}

/** Returns the result of `operation`, or records why the part could not be read. */
async function attemptPart(job, partName, operation) {
  try {
    if (performance.now() > job.deadlineMs) throw new ExtractionError('part-too-complex');
    return await operation();
  } catch (error) {
    job.signal?.throwIfAborted();
    const isInputFault = error instanceof ExtractionError;
    if (!isInputFault) console.error('Extraction of a part failed unexpectedly', error);
    job.problems.push(createProblem(isInputFault ? error.code : 'part-damaged', partName));
    return undefined;
  }
}

async function collectReading(job, partName, operation) {
  const reading = await attemptPart(job, partName, operation);
  if (!reading) return undefined;
  job.readings.push(reading);
  job.problems.push(...reading.problemCodes.map((code) => createProblem(code, partName)));
  return reading;
}

async function readMessage(job, { content, partName, context: outerContext, depth }) {
  const mail = await attemptPart(job, partName, () => {
    if (content.length > MAIL_LIMITS.bytes) throw new ExtractionError('mail-too-large');
    if (depth > MAIL_LIMITS.depth) throw new ExtractionError('nested-too-deeply');
    return runDocumentTask('decodeMail', content, job.signal);
  });
  if (!mail) return;

  const { subject, senderName, html, text } = mail;
  const hasOtherParts = mail.attachments.length > 0;
  const headerContext = applySentAt({ ...outerContext, subject, senderName }, mail.sentAt);
  const body = await collectReading(job, partName, () =>
    runDocumentTask('readBody', { html, text, hasOtherParts, context: headerContext }, job.signal),
  );
  const context = body?.context ?? headerContext;
  if (context.sentAt) job.originals.push({ depth, instant: context.sentAt.instant });

  for (const attachment of mail.attachments) {
    job.attachmentCount += attachment.isEmbedded ? 0 : 1;
    if (job.attachmentCount > MAIL_LIMITS.attachments) {
      job.problems.push(createProblem('too-many-attachments', 'This email'));
      return;
    }
    await readPart(job, {
      ...attachment,
      partName: getPartName(attachment),
      context,
      depth: depth + 1,
    });
  }
}

/** Reads `{ kind, content, partName, context, depth }` into `job`. Pictures wait for `readImages`. */
export async function readPart(job, part) {
  const { kind, content, partName, context } = part;
  if (kind === 'mail') {
    await readMessage(job, part);
  } else if (kind === 'image') {
    job.images.push(part);
  } else if (kind) {
    const reading = await collectReading(job, partName, () =>
      runDocumentTask('readAttachment', { kind, content, context }, job.signal),
    );
    job.scans.push(...(reading?.scans ?? []).map((image) => ({ image, partName, context })));
  }
}

/**
 * Reads the pictures of `job`. OCR takes seconds, so it runs only if `needsOcr`, and only on scanned
 * pages and the largest pictures. The others are searched for barcodes.
 */
export async function readImages(job, needsOcr) {
  const { signal } = job;
  const scans = needsOcr ? job.scans.slice(0, MAX_OCR_IMAGE_COUNT) : [];
  for (const { image, partName, context } of scans) {
    await collectReading(job, partName, () => readGrayscaleImage(image, context, signal));
  }
  const photos = job.images
    .filter(({ content, depth }) => needsOcr && (content.length >= MIN_PHOTO_BYTES || depth === 0))
    .sort((first, second) => second.content.length - first.content.length)
    .slice(0, MAX_OCR_IMAGE_COUNT - scans.length);
  const otherImages = job.images.filter((part) => !photos.includes(part));
  for (const part of [...photos, ...otherImages.slice(0, MAX_BARCODE_IMAGE_COUNT)]) {
    const read = photos.includes(part) ? readImageFile : readImageBarcodes;
    await collectReading(job, part.partName, () => read(part.content, part.context, signal));
  }
}
