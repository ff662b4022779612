import { GoogleAuthProvider, signInWithCredential, signInWithCustomToken } from 'firebase/auth';
import { DEFAULT_NOTIFICATIONS } from '../../../functions/domain/userSchema.js';
import { admin, connectClient } from '../../support/emulators.js';
import { connectUser, expectRefusal, readDocument } from '../trips/groupFixtures.js';
import { createAddress, getIncorrectCode, readMailedCode } from './mailedCodes.js';

let client;
let email;
beforeEach(async () => {
  client = await connectClient();
  email = createAddress();
});

async function signInWithCode(typedEmail = email) {
  await client.callFunction('sendSignInCode', { email: typedEmail });
  const input = { email: typedEmail, code: await readMailedCode(email) };
  const { token } = await client.callFunction('issueToken', input);
  return (await signInWithCustomToken(client.auth, token)).user;
}

// The Auth emulator accepts the claims of an ID token as plain JSON.
async function signInWithGoogle(name) {
  const claims = JSON.stringify({ sub: email, email, email_verified: true, name });
  return (await signInWithCredential(client.auth, GoogleAuthProvider.credential(claims))).user;
}

describe('issueToken', () => {
  test('signs a new address in to a verified account', async () => {
    expect(await signInWithCode()).toMatchObject({ email, emailVerified: true });
  });

  test('finds the same account in any letter case', async () => {
    const { uid } = await signInWithCode();
    expect((await signInWithCode(` ${email.toUpperCase()} `)).uid).toBe(uid);
  });

  test('finds an account that Google created', async () => {
    const { uid } = await signInWithGoogle();
    expect((await signInWithCode()).uid).toBe(uid);
  });

  test('creates an account that Google then finds', async () => {
    const { uid } = await signInWithCode();
    expect((await signInWithGoogle()).uid).toBe(uid);
  });

  test('refuses an existing account whose address is unverified', async () => {
    await admin.auth.createUser({ email });
    await expectRefusal(signInWithCode(), 'email-unverified');
  });

  test('refuses an incorrect code, and creates no account', async () => {
    await client.callFunction('sendSignInCode', { email });
    const code = getIncorrectCode(await readMailedCode(email));
    await expectRefusal(client.callFunction('issueToken', { email, code }), 'code-incorrect');
    expect((await admin.auth.getUsers([{ email }])).users).toEqual([]);
  });
});

describe('ensureProfile', () => {
  test('creates a profile without a name after a sign-in by code', async () => {
    const { uid } = await signInWithCode();
    await client.callFunction('ensureProfile');
    expect(await readDocument(`users/${uid}`)).toEqual({
      id: uid,
      email,
      displayName: null,
      nationality: null,
      notifications: DEFAULT_NOTIFICATIONS,
      senderAddresses: [],
      pushToken: null,
      createdAt: expect.any(String),
    });
  });

  test('takes the name from a social provider', async () => {
    const { uid } = await signInWithGoogle('Ana Exemplo');
    await client.callFunction('ensureProfile');
    expect(await readDocument(`users/${uid}`)).toMatchObject({ displayName: 'Ana Exemplo' });
  });

  test('leaves an existing profile unchanged', async () => {
    const user = await connectUser({ displayName: 'Ben', nationality: 'PT' });
    const expected = await readDocument(`users/${user.id}`);
    await user.callFunction('ensureProfile');
    expect(await readDocument(`users/${user.id}`)).toEqual(expected);
  });

  test('refuses an account whose address is unverified', async () => {
    const { uid } = await admin.auth.createUser({ email });
    const { callFunction } = await connectClient({ id: uid });
    await expectRefusal(callFunction('ensureProfile'), 'email-unverified');
  });
});

test('getServerTime returns the current instant without a sign-in', async () => {
  const earliest = new Date().toISOString();
  const { now } = await client.callFunction('getServerTime');
  expect([new Date().toISOString(), now, earliest].sort()[1]).toBe(now);
});
