import { createRefusal } from '../common/callable.js';
import { consumeVerificationCode } from './verificationCodes.js';

/** Anyone can register an unverified address, so such an account may belong to someone else. */
export function requireVerifiedEmail(account) {
  if (!account.email || !account.emailVerified) {
    const message = `userId ${account.uid} has no verified email`;
    throw createRefusal('failed-precondition', 'email-unverified', message);
  }
}

async function findOrCreateAccount(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  return users[0] ?? auth.createUser({ email, emailVerified: true });
}

/** Exchanges a sign-in code for a custom token of the one account that has `email`. */
export async function issueToken(context, { email, code }) {
  await consumeVerificationCode(context, { email }, code);
  const account = await findOrCreateAccount(context.auth, email);
  requireVerifiedEmail(account);
  return { token: await context.auth.createCustomToken(account.uid) };
}
