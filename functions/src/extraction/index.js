import PostalMime from 'postal-mime';
import { finalizeDraft } from './assemble/finalize.js';
import { layoutHtml } from './layout/htmlLayout.js';
import { layoutPlainText } from './layout/plainTextLayout.js';
import { readTextDrafts } from './text/index.js';

export async function extractFromMail(rawMail, { referenceDate }) {
  const mail = await PostalMime.parse(rawMail);
  const mailDate = Date.parse(mail.date) ? new Date(mail.date).toISOString() : null;
  const lines = mail.html ? layoutHtml(mail.html) : layoutPlainText(mail.text ?? '');
  const drafts = readTextDrafts(lines, {
    referenceDate: mailDate?.slice(0, 10) ?? referenceDate,
    subject: mail.subject ?? '',
    senderName: mail.from?.name ?? '',
    isOcr: false,
  });
  return { bookings: drafts.map(finalizeDraft), mailDate, problems: [] };
}

export function extractFromFile(content, options) {
  return extractFromMail(content, options);
}
