import { MAIL_LIMITS, MAX_LENGTH } from '../../domain/limits.js';
import { splitMail } from './deliveryProtocol.js';
import { isInboxFull, openInboxItem } from './inboxItems.js';
import { processMail } from './processMail.js';
import { findMembershipByAddress } from './senders.js';

const MAX_HEADER_SECTION_BYTES = 256 * 1024;

async function findTripId(firestore, inboxAlias) {
  const trips = await firestore.collection('trips').where('inboxAlias', '==', inboxAlias).get();
  return trips.docs.find((trip) => !trip.get('deletedAt'))?.id;
}

/** Decodes the header section only: the content of an unknown sender's mail is never parsed. */
async function readSubject(rawMail) {
  const { default: PostalMime } = await import('postal-mime');
  const { headerSection } = splitMail(rawMail);
  const { subject } = await PostalMime.parse(headerSection.subarray(0, MAX_HEADER_SECTION_BYTES));
  return (subject?.trim() || '(No subject)').slice(0, MAX_LENGTH.text);
}

async function rejectMail(firestore, { deliveryId, fromAddress }, claimedMembership, fields) {
  if (await isInboxFull(firestore, fields.tripId, { isRejected: true })) return 'unknown-sender';
  // Members never see each other's addresses, even when one is forged.
  const sender = claimedMembership
    ? `${claimedMembership.displayName} (not verified)`
    : (fromAddress ?? 'Unknown');
  // Its own id lets the same mail be imported once its sender has joined.
  await openInboxItem(firestore, firestore.doc(`inboundEmails/${deliveryId}-rejected`), {
    ...fields,
    sender,
    senderId: null,
    state: 'failed',
    error: 'unknown sender',
  });
  return 'unknown-sender';
}

async function acceptMail(firestore, { deliveryId, rawMail }, membership, fields) {
  const reference = firestore.doc(`inboundEmails/${deliveryId}`);
  const isFull = await isInboxFull(firestore, fields.tripId, { isRejected: false });
  if (isFull && !(await reference.get()).exists) return 'too-many-mails';
  const item = await openInboxItem(firestore, reference, {
    ...fields,
    sender: membership.displayName,
    senderId: membership.userId,
    state: 'processing',
    error: null,
  });
  if (!item) return 'unknown-alias';
  if (item.state !== 'processing') return 'stored';
  try {
    await processMail(firestore, reference, { item, rawMail, now: fields.receivedAt });
    return 'stored';
  } catch (error) {
    if (error.details?.reason !== 'not-member') throw error;
    // The sender was removed, or the trip deleted, while the mail was being read.
    await reference.delete();
    return 'unknown-sender';
  }
}

/**
 * Handles one verified delivery. Returns `stored`, `mail-too-large`, `unknown-alias`,
 * `unknown-sender` or `too-many-mails`. If it throws, the same delivery can be repeated.
 */
export async function receiveMail({ firestore }, delivery) {
  const { inboxAlias, fromAddress, isAuthenticated, rawMail } = delivery;
  if (rawMail.length > MAIL_LIMITS.bytes) return 'mail-too-large';
  const tripId = await findTripId(firestore, inboxAlias);
  if (!tripId) return 'unknown-alias';
  const [membership, subject] = await Promise.all([
    findMembershipByAddress(firestore, tripId, fromAddress),
    readSubject(rawMail),
  ]);
  const fields = { tripId, subject, receivedAt: new Date().toISOString() };
  return membership && isAuthenticated
    ? acceptMail(firestore, delivery, membership, fields)
    : rejectMail(firestore, delivery, membership, fields);
}
