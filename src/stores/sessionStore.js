import { createStore } from 'zustand/vanilla';
import {
  endSession,
  signInWithCode,
  signInWithIdToken,
  subscribeToUserId,
} from '../services/auth.js';
import { callFunction } from '../services/functions.js';
import { createDeviceCache, createUserCache } from '../services/persistence.js';
import { ServiceError } from '../services/serviceError.js';
import { loadUserStores } from './userStores.js';

const RESTORE_TIMEOUT_MS = 5000;

/**
 * `status` is one of:
 * - "starting": the device cache is being read.
 * - "restoring": the last user's cache is shown while Firebase restores the session.
 * - "unreachable": restoring has timed out, so the cache is read-only.
 * - "signedIn" or "signedOut".
 *
 * `user` holds the stores from userStores.js in every status but "starting" and "signedOut".
 */
export function createSessionStore({ firebase, device, connection, feedback }) {
  const deviceCache = createDeviceCache(device.storage);
  let lastUserId = null;
  let pendingTransition = Promise.resolve();
  let restoreTimer;
  let unsubscribeFromAuth;

  return createStore((set, get) => {
    function assertCanEdit() {
      if (get().status === 'unreachable')
        throw new ServiceError('read-only', 'The session is not restored');
    }

    function loadUser(userId) {
      return loadUserStores({ userId, firebase, device, connection, feedback, assertCanEdit });
    }

    /** Session changes read and write storage, so they run one after another. */
    function runTransition(transition) {
      pendingTransition = pendingTransition.then(transition, transition);
      return pendingTransition;
    }

    function waitForRestore() {
      clearTimeout(restoreTimer);
      restoreTimer = setTimeout(() => set({ status: 'unreachable' }), RESTORE_TIMEOUT_MS);
    }

    async function forgetLastUser() {
      if (lastUserId) await createUserCache(device.storage, lastUserId).erase();
      lastUserId = null;
      await deviceCache.write('lastUserId', null);
    }

    /** The cache and the queue outlive an expired session, so that signing in again loses no edit. */
    function showSignIn() {
      get().user?.close();
      set({ status: 'signedOut', user: null, hasSessionExpired: Boolean(lastUserId) });
    }

    async function handleUserId(userId) {
      clearTimeout(restoreTimer);
      if (!userId) return showSignIn();
      if (userId !== lastUserId) {
        get().user?.close();
        await forgetLastUser();
        lastUserId = userId;
        await deviceCache.write('lastUserId', userId);
      }
      const user = get().user?.userId === userId ? get().user : await loadUser(userId);
      set({ status: 'signedIn', user, hasSessionExpired: false });
      return user.startSync();
    }

    return {
      status: 'starting',
      user: null,
      hasSessionExpired: false,
      pendingInviteToken: null,

      start() {
        runTransition(async () => {
          lastUserId = await deviceCache.read('lastUserId');
          const storedInviteToken = await deviceCache.read('pendingInviteToken');
          set({ pendingInviteToken: get().pendingInviteToken ?? storedInviteToken ?? null });
          if (!lastUserId) return;
          set({ status: 'restoring', user: await loadUser(lastUserId) });
          waitForRestore();
        });
        unsubscribeFromAuth = subscribeToUserId(firebase, (userId) =>
          runTransition(() => handleUserId(userId)),
        );
      },

      stop() {
        unsubscribeFromAuth();
        return runTransition(() => {
          clearTimeout(restoreTimer);
          get().user?.close();
        });
      },

      retryRestore() {
        set({ status: 'restoring' });
        connection.getState().retryConnection();
        waitForRestore();
      },

      /** Keeps an invite, also across a restart, until the Join screen clears it with null. */
      setPendingInviteToken(pendingInviteToken) {
        set({ pendingInviteToken });
        return deviceCache.write('pendingInviteToken', pendingInviteToken);
      },

      sendSignInCode: (email) => callFunction(firebase, 'sendSignInCode', { email }),
      signInWithCode: (email, code) => signInWithCode(firebase, { email, code }),
      signInWithIdToken: (identity) => signInWithIdToken(firebase, identity),

      /** Ends the session and erases the user's cache, unsent edits included. */
      signOut: () =>
        runTransition(async () => {
          clearTimeout(restoreTimer);
          get().user?.close();
          await forgetLastUser();
          showSignIn();
          await endSession(firebase);
        }),
    };
  });
}
