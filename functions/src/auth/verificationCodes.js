// One-time codes that prove control of an email address. A `challenge` is `{ email }` for signing
// in, or `{ email, userId }` for adding a forwarding address to that user's account.
import { randomBytes, randomInt } from 'node:crypto';
import { logger } from 'firebase-functions/v2';
import { SIGN_IN_CODE_LIMITS } from '../../domain/limits.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createRefusal } from '../common/callable.js';
import { hashText } from '../common/hash.js';
import { consumeHourlyQuota } from '../common/rateLimit.js';

const { digits, lifetimeMinutes, attempts, sendsPerHour } = SIGN_IN_CODE_LIMITS;

function getCodeReference(firestore, { email, userId }) {
  const purpose = userId ? `sender:${userId}` : 'sign-in';
  return firestore.doc(`signInCodes/${hashText(`${purpose}:${email}`)}`);
}

function buildCodeMail({ email, userId }, code) {
  const action = userId ? 'forward bookings from this address' : 'sign in';
  return {
    to: email,
    subject: `${code} is your Fellowfare code`,
    text: [
      `Enter this code in Fellowfare to ${action}:`,
      code,
      `It works once, for ${lifetimeMinutes} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Mails a new code, which replaces the previous one for `challenge` once the mail is accepted. */
export async function sendVerificationCode({ firestore, mailSender }, challenge, now = Date.now()) {
  const quota = { key: `code:${challenge.email}`, limit: sendsPerHour, now };
  if (!(await consumeHourlyQuota(firestore, quota))) {
    const message = `email reached its limit of ${sendsPerHour} codes an hour`;
    throw createRefusal('resource-exhausted', 'too-many-codes', message);
  }
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  try {
    await mailSender.send(buildCodeMail(challenge, code));
  } catch (error) {
    logger.error('mailSender.send failed', error);
    throw createRefusal('unavailable', 'mail-failed', 'mailSender did not accept the message');
  }
  const salt = randomBytes(16).toString('hex');
  await getCodeReference(firestore, challenge).set({
    userId: challenge.userId ?? null,
    salt,
    codeHash: hashText(salt + code),
    attemptCount: 0,
    expiresAt: new Date(now + lifetimeMinutes * MINUTE_MS),
  });
}

/** Deletes the stored code for `challenge` if it equals `code`. Otherwise counts an attempt and throws. */
export async function consumeVerificationCode({ firestore }, challenge, code) {
  const reference = getCodeReference(firestore, challenge);
  // The refusal is returned, because throwing it would roll back the attempt count.
  const refusal = await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt.toMillis() <= Date.now()) {
      return createRefusal('failed-precondition', 'code-expired', 'email has no unexpired code');
    }
    if (stored.attemptCount >= attempts) {
      const message = `code reached its limit of ${attempts} attempts`;
      return createRefusal('resource-exhausted', 'too-many-attempts', message);
    }
    if (hashText(stored.salt + code) !== stored.codeHash) {
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return createRefusal('permission-denied', 'code-incorrect', 'code does not match');
    }
    transaction.delete(reference);
    return null;
  });
  if (refusal) throw refusal;
}
