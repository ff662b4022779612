import {
  beforeAuthStateChanged,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  updateProfile,
} from 'firebase/auth';
import { callFunction } from './functions.js';
import { ServiceError, throwServiceError } from './serviceError.js';

const APPLE_PROVIDER_ID = 'apple.com';

/** Calls `onChange` with the user id, or null, once the session is restored and on each change. */
export function subscribeToUserId(firebase, onChange) {
  return onAuthStateChanged(firebase.auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithCode(firebase, { email, code }) {
  const { token } = await callFunction(firebase, 'issueToken', { email, code });
  await signInWithCustomToken(firebase.auth, token).catch(throwServiceError);
}

/** A failure is only logged: the app then asks the user for a name. */
async function storeDisplayName(user, displayName) {
  if (!displayName || !user || user.displayName) return;
  await updateProfile(user, { displayName }).catch((error) =>
    console.warn(`Cannot store displayName of userId ${user.uid}: ${error.message}`),
  );
}

/**
 * `provider` is "google" or "apple". Apple's token also needs its `rawNonce`, and holds no name, so
 * `displayName` is stored on the account before the app learns of the user and creates the profile.
 */
export async function signInWithIdToken({ auth }, { provider, idToken, rawNonce, displayName }) {
  const credential =
    provider === 'google'
      ? GoogleAuthProvider.credential(idToken)
      : new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce });
  const unsubscribe = beforeAuthStateChanged(auth, (user) => storeDisplayName(user, displayName));
  await signInWithCredential(auth, credential).catch(throwServiceError).finally(unsubscribe);
}

export function isLinkedToApple({ auth }) {
  return auth.currentUser.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
}

/**
 * Calls Identity Platform directly, because the SDK's `revokeAccessToken` always declares its
 * argument an access token, and native Apple sign-in yields only an authorization code.
 */
export async function revokeAppleAuthorization({ auth }, { authorizationCode, bundleId }) {
  const { apiScheme, apiHost, apiKey } = auth.config;
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({
      providerId: APPLE_PROVIDER_ID,
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await auth.currentUser.getIdToken(),
    }),
  });
  if (!response.ok) {
    throw new ServiceError('unknown', `accounts:revokeToken returned status ${response.status}`);
  }
}

export function endSession(firebase) {
  return signOut(firebase.auth);
}
