// Extra addresses from which a user may forward mail.
import { FieldValue } from 'firebase-admin/firestore';
import { requireProfile } from '../common/access.js';
import { createRefusal } from '../common/callable.js';
import { consumeVerificationCode, sendVerificationCode } from './verificationCodes.js';

export const MAX_SENDER_ADDRESSES = 10;

function hasAddress(profile, email) {
  return profile.email === email || profile.senderAddresses.includes(email);
}

function requireCapacity(profile, email) {
  if (!hasAddress(profile, email) && profile.senderAddresses.length >= MAX_SENDER_ADDRESSES) {
    const message = `senderAddresses reached its limit of ${MAX_SENDER_ADDRESSES}`;
    throw createRefusal('resource-exhausted', 'too-many-addresses', message);
  }
}

export async function sendSenderCode(context, { userId, email }) {
  requireCapacity(await requireProfile(context.firestore, userId), email);
  await sendVerificationCode(context, { userId, email });
}

export async function addSenderAddress(context, { userId, email, code }) {
  const { firestore } = context;
  if (hasAddress(await requireProfile(firestore, userId), email)) return;
  await consumeVerificationCode(context, { userId, email }, code);
  await firestore.runTransaction(async (transaction) => {
    requireCapacity(await requireProfile(firestore, userId, transaction), email);
    transaction.update(firestore.doc(`users/${userId}`), {
      senderAddresses: FieldValue.arrayUnion(email),
    });
  });
}

export async function removeSenderAddress({ firestore }, { userId, email }) {
  await requireProfile(firestore, userId);
  await firestore.doc(`users/${userId}`).update({ senderAddresses: FieldValue.arrayRemove(email) });
}
