import { Filter } from 'firebase-admin/firestore';
import { fromSnapshot } from '../../domain/documents.js';
import { getMembershipReference } from '../common/access.js';

/** Returns the membership of the user who has verified the lower-case `address`, or null. */
export async function findMembershipByAddress(firestore, tripId, address) {
  if (!address) return null;
  const users = await firestore
    .collection('users')
    .where(
      Filter.or(
        Filter.where('email', '==', address),
        Filter.where('senderAddresses', 'array-contains', address),
      ),
    )
    .get();
  if (users.empty) return null;
  // Two members may have verified one shared address; it belongs first to the one who signs in with it.
  const isSignInAddress = (user) => user.get('email') === address;
  const memberships = await firestore.getAll(
    ...users.docs
      .toSorted((first, second) => isSignInAddress(second) - isSignInAddress(first))
      .map(({ id }) => getMembershipReference(firestore, { tripId, userId: id })),
  );
  const membership = memberships.find(({ exists }) => exists);
  return membership ? fromSnapshot(membership) : null;
}
