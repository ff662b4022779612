// The production adapter, with the native modules replaced by tokens that the Auth emulator accepts.
import { createHash, randomUUID } from 'node:crypto';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen, waitFor } from '@testing-library/react-native';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { getAuth } from 'firebase/auth';
import { buildEmulatorIdentity } from '../../dev/emulatorIdentity.js';
import { seedUser } from '../../dev/seedDocuments.js';
import { readLatestCode } from '../../dev/sentMail.js';
import { createNativeSocialSignIn } from '../../src/adapters/socialSignIn.js';
import { signInWithCode, signInWithIdToken } from '../../src/services/auth.js';
import { admin, connectClient } from '../support/emulators.js';
import { waitUntil } from '../support/waitUntil.js';
import { pressButton, renderApp } from './support/renderApp.js';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure() {}, hasPlayServices: async () => true, signIn: jest.fn() },
  isSuccessResponse: ({ type }) => type === 'success',
}));

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  isAvailableAsync: jest.fn(async () => true),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.example' } } }));

jest.mock('firebase/auth', () => ({ ...jest.requireActual('firebase/auth'), getAuth: jest.fn() }));

const socialSignIn = createNativeSocialSignIn({});
const appleCancellation = Object.assign(new Error('canceled'), { code: 'ERR_REQUEST_CANCELED' });

const createEmail = () => `social-${randomUUID()}@example.com`;

async function continueWithGoogle(email) {
  const { idToken } = buildEmulatorIdentity({ provider: 'google', email, name: 'Eva Example' });
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken } });
  const { firebase } = await renderApp({ socialSignIn });
  await pressButton('Continue with Google');
  return firebase;
}

async function signInByEmailCode(email) {
  const client = await connectClient();
  await client.callFunction('sendSignInCode', { email });
  await signInWithCode(client, { email, code: await readLatestCode(admin, email) });
  return client.auth.currentUser.uid;
}

beforeEach(() => jest.clearAllMocks());

test('an email code and then Google reach one account', async () => {
  const email = createEmail();
  const userId = await signInByEmailCode(email);

  const { auth } = await continueWithGoogle(email);

  expect(await waitUntil(() => auth.currentUser?.uid)).toBe(userId);
});

test('Google and then an email code reach one account', async () => {
  const email = createEmail();
  const { auth } = await continueWithGoogle(email);
  const userId = await waitUntil(() => auth.currentUser?.uid);

  expect(await signInByEmailCode(email)).toBe(userId);
});

test('the profile of a new Apple user takes the name that Apple supplied', async () => {
  signInAsync.mockResolvedValueOnce({
    identityToken: buildEmulatorIdentity({ provider: 'apple', email: createEmail() }).idToken,
    fullName: { givenName: 'Eva', familyName: 'Example' },
  });
  const { firebase } = await renderApp({ socialSignIn });

  await pressButton('Continue with Apple');

  const userId = await waitUntil(() => firebase.auth.currentUser?.uid);
  const readProfile = async () => (await admin.firestore.doc(`users/${userId}`).get()).data();
  expect(await waitUntil(readProfile)).toMatchObject({ displayName: 'Eva Example' });
});

test('Apple receives the SHA-256 of the nonce that Firebase receives', async () => {
  signInAsync.mockResolvedValueOnce({ identityToken: 'token', fullName: null });

  const { rawNonce } = await socialSignIn.requestIdentity('apple');

  const expectedNonce = createHash('sha256').update(rawNonce).digest('hex');
  expect(signInAsync.mock.lastCall[0].nonce).toBe(expectedNonce);
});

test('Apple is offered only where the phone supports it', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);

  expect(await socialSignIn.listProviders()).toEqual(['google']);
});

test.each([
  ['Google', GoogleSignin.signIn, async () => ({ type: 'cancelled', data: null })],
  ['Apple', signInAsync, () => Promise.reject(appleCancellation)],
])('cancelling %s shows no error', async (providerName, nativeSignIn, cancel) => {
  nativeSignIn.mockImplementationOnce(cancel);
  await renderApp({ socialSignIn });

  await pressButton(`Continue with ${providerName}`);
  await waitFor(() => expect(nativeSignIn).toHaveBeenCalled());
  await screen.findByRole('button', { name: `Continue with ${providerName}`, busy: false });

  expect(screen.queryByText(/We couldn’t sign you in/)).toBeNull();
});

test('a refusal shows on the Sign in screen', async () => {
  const user = await seedUser(admin);
  await admin.auth.updateUser(user.id, { disabled: true });

  await continueWithGoogle(user.email);

  expect(await screen.findByText('This account has been disabled.')).toBeOnTheScreen();
});

describe('revokeAccess', () => {
  /** Signs in with `provider`, then answers every later request with `status`. */
  async function prepareRevocation(provider, status = 200) {
    const client = await connectClient();
    await signInWithIdToken(client, buildEmulatorIdentity({ provider, email: createEmail() }));
    getAuth.mockReturnValue(client.auth);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    fetchSpy.mockResolvedValue(new Response('{}', { status }));
    return { fetchSpy, idToken: await client.auth.currentUser.getIdToken() };
  }

  afterEach(() => globalThis.fetch.mockRestore());

  test('sends a new Apple authorization code as a code', async () => {
    const { fetchSpy, idToken } = await prepareRevocation('apple');
    signInAsync.mockResolvedValueOnce({ authorizationCode: 'apple-code' });

    expect(await socialSignIn.revokeAccess()).toBe(true);

    const [url, { headers, body }] = fetchSpy.mock.lastCall;
    expect(url).toBe('https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=emulator');
    expect(headers['X-Ios-Bundle-Identifier']).toBe('app.example');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken,
    });
  });

  test('rejects when the request is refused', async () => {
    await prepareRevocation('apple', 400);
    signInAsync.mockResolvedValueOnce({ authorizationCode: 'apple-code' });

    await expect(socialSignIn.revokeAccess()).rejects.toThrow('status 400');
  });

  test('resolves to false when the user cancels', async () => {
    await prepareRevocation('apple');
    signInAsync.mockRejectedValueOnce(appleCancellation);

    expect(await socialSignIn.revokeAccess()).toBe(false);
  });

  test('asks nothing of a user who has not used Apple', async () => {
    await prepareRevocation('google');

    expect(await socialSignIn.revokeAccess()).toBe(true);
    expect(signInAsync).not.toHaveBeenCalled();
  });
});
