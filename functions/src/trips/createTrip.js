import { randomInt } from 'node:crypto';
import { toDocumentData } from '../../domain/documents.js';
import { requireProfile } from '../common/access.js';
import { createRefusal } from '../common/callable.js';
import { clampEditTime } from '../common/editTime.js';
import { writeInviteToken } from './invites.js';
import { writeMembership } from './members.js';

// No vowels, so that an alias spells no word, and no characters that look alike (0, 1, l).
const ALIAS_ALPHABET = '23456789bcdfghjkmnpqrstvwxz';
const ALIAS_LENGTH = 10;

async function generateInboxAlias(firestore) {
  const pickCharacter = () => ALIAS_ALPHABET[randomInt(ALIAS_ALPHABET.length)];
  const alias = Array.from({ length: ALIAS_LENGTH }, pickCharacter).join('');
  const holders = await firestore.collection('trips').where('inboxAlias', '==', alias).get();
  return holders.empty ? alias : generateInboxAlias(firestore);
}

/**
 * Creates the trip with its invite and the organizer's membership. `editedAt` becomes `updatedAt`,
 * so that an edit made offline after the creation is still the later write.
 */
export async function createTrip({ firestore }, { userId, tripId, trip, editedAt }) {
  const reference = firestore.doc(`trips/${tripId}`);
  const inboxAlias = await generateInboxAlias(firestore);
  await firestore.runTransaction(async (transaction) => {
    const existing = await transaction.get(reference);
    if (existing.get('ownerId') === userId) return;
    if (existing.exists) {
      throw createRefusal('already-exists', 'id-taken', `tripId ${tripId} belongs to another user`);
    }
    const profile = await requireProfile(firestore, userId, transaction);
    const createdAt = clampEditTime(editedAt);
    transaction.create(
      reference,
      toDocumentData({
        ...trip,
        ownerId: userId,
        inboxAlias,
        memberCount: 1,
        warningCount: 0,
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
      }),
    );
    writeInviteToken(firestore, transaction, tripId);
    writeMembership(firestore, transaction, { tripId, profile, role: 'organizer' });
  });
}
