import { useAdapters, useSession } from './useApp.js';

/** Returns the function that ends the session and makes Google forget the chosen account. */
export function useSignOut() {
  const { socialSignIn } = useAdapters();
  const endSession = useSession((session) => session.signOut);

  return async function signOut() {
    await endSession();
    await socialSignIn
      .signOut()
      .catch((error) => console.warn(`socialSignIn.signOut failed: ${error.message}`));
  };
}
