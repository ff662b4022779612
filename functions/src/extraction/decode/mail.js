import PostalMime from 'postal-mime';
import { MAIL_LIMITS } from '../../../domain/limits.js';
import { isValidDate } from '../draft.js';
import { ExtractionError } from '../problems.js';
import { parseUtcOffset } from '../structured/isoMoment.js';
import { detectFileKind } from './fileKind.js';

// Example: "+0200" in "Mon, 3 May 2027 14:05:00 +0200 (CEST)".
const HEADER_UTC_OFFSET = /[+-]\d{4}\b/;
// One forwarded message takes up to three levels of multipart.
const MAX_MULTIPART_DEPTH = 3 * MAIL_LIMITS.depth;

function parseSentAt({ headers }) {
  const header = headers.find(({ key }) => key === 'date')?.value ?? '';
  const instant = new Date(header).toJSON();
  if (!isValidDate(instant?.slice(0, 10))) return null;
  return { instant, utcOffsetMinutes: parseUtcOffset(HEADER_UTC_OFFSET.exec(header)?.[0] ?? 'Z') };
}

function toAttachment({ filename, mimeType, content, disposition, related }) {
  const bytes = new Uint8Array(content);
  return {
    filename,
    content: bytes,
    kind: detectFileKind({ content: bytes, mimeType, filename }),
    isEmbedded: mimeType.startsWith('image/') && Boolean(related) && disposition !== 'attachment',
  };
}

async function parseMime(rawMail) {
  try {
    const options = { forceRfc822Attachments: true, maxNestingDepth: MAX_MULTIPART_DEPTH };
    return await PostalMime.parse(rawMail, options);
  } catch (cause) {
    throw new ExtractionError('part-too-complex', { cause });
  }
}

/**
 * Splits one message into `{ subject, senderName, sentAt, html, text, attachments }`. `sentAt` is
 * `{ instant, utcOffsetMinutes }` or null. An attached message stays an attachment of kind 'mail'.
 */
export async function decodeMail(rawMail) {
  const mail = await parseMime(rawMail);
  return {
    subject: mail.subject ?? '',
    senderName: mail.from?.name ?? '',
    sentAt: parseSentAt(mail),
    html: mail.html ?? '',
    text: mail.text ?? '',
    attachments: mail.attachments.map(toAttachment),
  };
}
