import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { needsReview } from '../../domain/importPlan.js';
import { verifyDelivery } from './deliveryProtocol.js';
import { settleInboxItems } from './inboxItems.js';
import { receiveMail } from './receiveMail.js';

const STATUS_BY_OUTCOME = {
  stored: 200,
  'signature-invalid': 401,
  'unknown-sender': 403,
  'unknown-alias': 404,
  'mail-too-large': 413,
  'too-many-mails': 429,
};

/** Returns the `{ status, outcome }` that answers a request from the mail host. */
export async function handleMailRequest(context, { headers, rawBody: rawMail = Buffer.alloc(0) }) {
  const delivery = verifyDelivery(context.config.mailSigningSecret, headers, rawMail);
  const outcome = delivery
    ? await receiveMail(context, { ...delivery, rawMail })
    : 'signature-invalid';
  return { status: STATUS_BY_OUTCOME[outcome], outcome };
}

export function createMailFunctions(context) {
  const inboundMailOptions = {
    secrets: context.config.secretNames.mailSigning,
    // Attached images go through OCR.
    memory: '2GiB',
    concurrency: 4,
    timeoutSeconds: 120,
  };
  return {
    inboundMail: onRequest(inboundMailOptions, async (request, response) => {
      const { status, outcome } = await handleMailRequest(context, request);
      response.status(status).json({ outcome });
    }),
    settleInboxItems: onDocumentUpdated(
      { document: 'bookings/{bookingId}', retry: true },
      async ({ data: { before, after }, params }) => {
        if (needsReview(before.data()) && !needsReview(after.data())) {
          await settleInboxItems(context, params.bookingId);
        }
      },
    ),
  };
}
