import { MAIL_LIMITS } from '../functions/domain/limits.js';

// After 4xx the sending server keeps the mail and retries; after 5xx it returns it with the text.
const REFUSALS = {
  'relay-denied': [550, 'relaying denied'],
  'unknown-alias': [550, 'unknown alias: no trip has this address'],
  'unknown-sender': [550, 'unknown sender: forward from an address that you use in this trip'],
  'sender-unverified': [550, 'unknown sender: neither SPF nor DKIM passes for the From address'],
  'mail-too-large': [552, `message too large: the limit is ${MAIL_LIMITS.bytes / 1024 ** 2} MB`],
  'too-many-mails': [450, `a trip takes ${MAIL_LIMITS.perTripPerHour} mails an hour, try later`],
  'too-many-recipients': [452, 'too many recipients: one trip per transaction'],
  'dns-failure': [451, 'DNS lookup for SPF or DKIM failed, try again later'],
  unavailable: [451, 'temporarily unavailable, try again later'],
};

export function isRefusalReason(reason) {
  return Object.hasOwn(REFUSALS, reason);
}

/** Returns the error that smtp-server turns into the reply for `reason`. */
export function createSmtpRefusal(reason) {
  const [responseCode, message] = REFUSALS[reason];
  return Object.assign(new Error(message), { responseCode });
}
