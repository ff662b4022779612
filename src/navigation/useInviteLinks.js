import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { findInviteToken } from '../../functions/domain/inviteLinks.js';
import { useSession } from '../hooks/useApp.js';

/** Stores the invite of any link that opens the app, whether or not the user is signed in. */
export function useInviteLinks() {
  const setPendingInviteToken = useSession((session) => session.setPendingInviteToken);

  useEffect(() => {
    function handleUrl(url) {
      const inviteToken = findInviteToken(url ?? '');
      if (inviteToken) setPendingInviteToken(inviteToken);
    }
    getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [setPendingInviteToken]);
}
