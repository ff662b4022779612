import { createHash } from 'node:crypto';
import { signDelivery, splitMail } from '../functions/src/mail/deliveryProtocol.js';

// Longer than the timeout of inboundMail.
const POST_TIMEOUT_MS = 130_000;
// A sending server may add trace headers and sign again on each attempt, but it keeps these.
const IDENTITY_HEADERS = ['message-id', 'date', 'from', 'subject'];

/** The same for each attempt at one delivery. A new forward has a new Message-ID, so a new id. */
function computeDeliveryId(inboxAlias, headers, rawMail) {
  const identityLines = headers
    .filter(({ key }) => IDENTITY_HEADERS.includes(key))
    .map(({ line }) => line.toString());
  return createHash('sha256')
    .update(JSON.stringify([inboxAlias, ...identityLines]))
    .update(splitMail(rawMail).body)
    .digest('hex');
}

/** Posts a mail to inboundMail and returns its `outcome`. Throws if the function gives none. */
export async function postDelivery(
  { functionUrl, signingSecret },
  { inboxAlias, sender, rawMail },
) {
  const { fromAddress, isAuthenticated, headers } = sender;
  const deliveryId = computeDeliveryId(inboxAlias, headers, rawMail);
  const delivery = { deliveryId, inboxAlias, fromAddress, isAuthenticated };
  const response = await fetch(functionUrl, {
    method: 'POST',
    headers: signDelivery(signingSecret, delivery, rawMail),
    body: rawMail,
    redirect: 'error',
    signal: AbortSignal.timeout(POST_TIMEOUT_MS),
  });
  // The status alone is not trusted: the platform answers 404 too, for a function not yet deployed.
  const { outcome } = await response.json().catch(() => ({}));
  if (!outcome) throw new Error(`${functionUrl} answered ${response.status} without an outcome`);
  return outcome;
}
