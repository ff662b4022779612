import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync as isAppleAvailable,
  signInAsync as signInWithApple,
} from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getAuth } from 'firebase/auth';
import { isLinkedToApple, revokeAppleAuthorization } from '../services/auth.js';

async function requestGoogleIdentity() {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  return isSuccessResponse(response)
    ? { provider: 'google', idToken: response.data.idToken }
    : null;
}

/** Resolves to null if the user cancels. */
function requestAppleCredential(options) {
  return signInWithApple(options).catch((error) => {
    if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
    return null;
  });
}

async function requestAppleIdentity() {
  const rawNonce = randomUUID();
  const credential = await requestAppleCredential({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (!credential) return null;
  const { identityToken, fullName } = credential;
  const displayName = fullName && formatFullName(fullName);
  return { provider: 'apple', idToken: identityToken, rawNonce, displayName };
}

/** An authorization code is single-use and lasts five minutes, so Apple is asked for a new one. */
async function revokeAccess() {
  const firebase = { auth: getAuth() };
  if (!isLinkedToApple(firebase) || !(await isAppleAvailable())) return true;
  const credential = await requestAppleCredential();
  if (!credential) return false;
  await revokeAppleAuthorization(firebase, {
    authorizationCode: credential.authorizationCode,
    bundleId: Constants.expoConfig.ios.bundleIdentifier,
  });
  return true;
}

/**
 * The `socialSignIn` adapter:
 * - `listProviders()` resolves to those of "google" and "apple" that this phone offers.
 * - `requestIdentity(provider)` resolves to the input of `signInWithIdToken`, or null if cancelled.
 * - `revokeAccess()` precedes account deletion, as Apple requires. It resolves to false if cancelled.
 * - `signOut()` makes the next sign-in ask which account to use.
 */
export function createNativeSocialSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });
  return {
    listProviders: async () => ((await isAppleAvailable()) ? ['google', 'apple'] : ['google']),
    requestIdentity: (provider) =>
      provider === 'google' ? requestGoogleIdentity() : requestAppleIdentity(),
    revokeAccess,
    signOut: () => GoogleSignin.signOut(),
  };
}
