import { doc, updateDoc } from 'firebase/firestore';
import { seedTrip } from '../../../dev/seedDocuments.js';
import { MAX_SENDER_ADDRESSES } from '../../../functions/src/auth/senderAddresses.js';
import { admin } from '../../support/emulators.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  connectUser,
  expectRefusal,
  listTripDocuments,
  readDocument,
} from '../trips/groupFixtures.js';
import { createAddress, getIncorrectCode, readMailedCode } from './mailedCodes.js';

async function readSenderAddresses(user) {
  return (await readDocument(`users/${user.id}`)).senderAddresses;
}

async function requestSenderCode(user) {
  const email = createAddress();
  await user.callFunction('sendSenderCode', { email });
  return { email, code: await readMailedCode(email) };
}

describe('sender addresses', () => {
  test('a verified address is added once, also when the call is repeated', async () => {
    const user = await connectUser();
    const input = await requestSenderCode(user);
    await user.callFunction('addSenderAddress', input);
    await user.callFunction('addSenderAddress', input);
    expect(await readSenderAddresses(user)).toEqual([input.email]);
  });

  test('an incorrect code adds nothing', async () => {
    const user = await connectUser();
    const { email, code } = await requestSenderCode(user);
    const call = user.callFunction('addSenderAddress', { email, code: getIncorrectCode(code) });
    await expectRefusal(call, 'code-incorrect');
    expect(await readSenderAddresses(user)).toEqual([]);
  });

  test('a code works neither for another user nor for signing in', async () => {
    const input = await requestSenderCode(await connectUser());
    const other = await connectUser();
    await expectRefusal(other.callFunction('addSenderAddress', input), 'code-expired');
    await expectRefusal(other.callFunction('issueToken', input), 'code-expired');
  });

  test('no code is sent past the address limit', async () => {
    const senderAddresses = Array.from({ length: MAX_SENDER_ADDRESSES }, createAddress);
    await expectRefusal(
      requestSenderCode(await connectUser({ senderAddresses })),
      'too-many-addresses',
    );
  });

  test('removal keeps the other addresses', async () => {
    const [removed, kept] = [createAddress(), createAddress()];
    const user = await connectUser({ senderAddresses: [removed, kept] });
    await user.callFunction('removeSenderAddress', { email: removed.toUpperCase() });
    expect(await readSenderAddresses(user)).toEqual([kept]);
  });
});

test('the last of several renames reaches memberships and inbox items', async () => {
  const user = await connectUser();
  const trip = await seedTrip(admin, { organizer: user });
  const inboxItem = { tripId: trip.id, senderId: user.id, sender: user.displayName };
  await admin.firestore.collection('inboundEmails').add(inboxItem);
  for (const displayName of ['Anita', 'Ana Sofia']) {
    await updateDoc(doc(user.firestore, 'users', user.id), { displayName });
  }
  const readNames = async () => [
    (await listTripDocuments('memberships', trip))[0].displayName,
    (await listTripDocuments('inboundEmails', trip))[0].sender,
  ];
  const isSynced = async () => (await readNames()).every((name) => name === 'Ana Sofia');
  await expect(waitUntil(isSynced)).resolves.toBe(true);
});
