// The signed request from the mail host to inboundMail. The mail host imports this module, so it
// depends on nothing but Node.
import { createHmac, timingSafeEqual } from 'node:crypto';

const DELIVERY_HEADER = 'x-fellowfare-delivery';
const SIGNATURE_HEADER = 'x-fellowfare-signature';

function computeSignature(signingSecret, encodedDelivery, rawMail) {
  if (!signingSecret) throw new Error('signingSecret is empty');
  return createHmac('sha256', signingSecret)
    .update(`${encodedDelivery}\n`)
    .update(rawMail)
    .digest('hex');
}

/**
 * Returns the headers of a request whose body is `rawMail`.
 *
 * @param delivery `{ deliveryId, inboxAlias, fromAddress, isAuthenticated }`
 */
export function signDelivery(signingSecret, delivery, rawMail) {
  const encodedDelivery = Buffer.from(JSON.stringify(delivery)).toString('base64url');
  return {
    'content-type': 'application/octet-stream',
    [DELIVERY_HEADER]: encodedDelivery,
    [SIGNATURE_HEADER]: computeSignature(signingSecret, encodedDelivery, rawMail),
  };
}

/** Returns the `delivery` in `headers`, or null unless the signature covers it and `rawMail`. */
export function verifyDelivery(signingSecret, headers, rawMail) {
  const encodedDelivery = headers[DELIVERY_HEADER] ?? '';
  const actual = Buffer.from(headers[SIGNATURE_HEADER] ?? '');
  const expected = Buffer.from(computeSignature(signingSecret, encodedDelivery, rawMail));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) return null;
  return JSON.parse(Buffer.from(encodedDelivery, 'base64url'));
}

/** Splits a mail as SMTP carries it, with CRLF line endings, at its first empty line. */
export function splitMail(rawMail) {
  const separatorIndex = rawMail.indexOf('\r\n\r\n');
  const bodyIndex = separatorIndex === -1 ? rawMail.length : separatorIndex + 4;
  return { headerSection: rawMail.subarray(0, bodyIndex), body: rawMail.subarray(bodyIndex) };
}
