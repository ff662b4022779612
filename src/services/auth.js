import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { callFunction } from './functions.js';
import { throwServiceError } from './serviceError.js';

/** Calls `onChange` with the user id, or null, once the session is restored and on each change. */
export function subscribeToUserId(firebase, onChange) {
  return onAuthStateChanged(firebase.auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithCode(firebase, { email, code }) {
  const { token } = await callFunction(firebase, 'issueToken', { email, code });
  await signInWithCustomToken(firebase.auth, token).catch(throwServiceError);
}

/** `provider` is "google" or "apple"; Apple's token also needs its `rawNonce`. */
export async function signInWithIdToken(firebase, { provider, idToken, rawNonce }) {
  const credential =
    provider === 'google'
      ? GoogleAuthProvider.credential(idToken)
      : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
  await signInWithCredential(firebase.auth, credential).catch(throwServiceError);
}

export function endSession(firebase) {
  return signOut(firebase.auth);
}
