import { MAX_LENGTH } from '../../domain/limits.js';
import { DEFAULT_NOTIFICATIONS } from '../../domain/userSchema.js';
import { updateMatches } from '../common/bulkWrites.js';
import { createRefusal } from '../common/callable.js';
import { requireVerifiedEmail } from './signIn.js';

function getProviderName(account) {
  const name = [account, ...account.providerData]
    .map(({ displayName }) => displayName?.trim())
    .find(Boolean);
  return name?.slice(0, MAX_LENGTH.displayName).toWellFormed() ?? null;
}

/** Creates `users/{userId}` unless it exists. */
export async function ensureProfile({ firestore, auth }, { userId }) {
  const [account] = (await auth.getUsers([{ uid: userId }])).users;
  if (!account) {
    throw createRefusal('unauthenticated', 'signed-out', `userId ${userId} has no account`);
  }
  requireVerifiedEmail(account);
  const reference = firestore.doc(`users/${userId}`);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      displayName: getProviderName(account),
      email: account.email.toLowerCase(),
      nationality: null,
      notifications: DEFAULT_NOTIFICATIONS,
      senderAddresses: [],
      pushToken: null,
      createdAt: new Date(),
    });
  });
}

/**
 * Copies the current display name of `userId` to their memberships and inbox items. It repeats if
 * the name changed meanwhile, so that the slower of two concurrent runs leaves no stale copy.
 */
export async function syncDisplayName({ firestore }, { userId }) {
  const readName = async () => (await firestore.doc(`users/${userId}`).get()).get('displayName');
  let copiedName = null;
  let displayName = await readName();
  while (displayName && displayName !== copiedName) {
    await updateMatches(firestore.collection('memberships').where('userId', '==', userId), {
      displayName,
    });
    await updateMatches(firestore.collection('inboundEmails').where('senderId', '==', userId), {
      sender: displayName,
    });
    copiedName = displayName;
    displayName = await readName();
  }
}
