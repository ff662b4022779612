import { useEffect, useState } from 'react';
import { useIsOffline } from './useApp.js';
import { useActions } from './useUser.js';

/**
 * Returns `{ preview, error, reloadPreview }`; both values are undefined while loading. A failed
 * request is repeated when the connection returns.
 */
export function useInvitePreview(inviteToken) {
  const { getInvitePreview } = useActions();
  const isOffline = useIsOffline();
  const [{ preview, error }, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (preview) return undefined;
    let isCurrent = true;
    getInvitePreview(inviteToken).then(
      (loadedPreview) => isCurrent && setResult({ preview: loadedPreview }),
      (loadError) => isCurrent && setResult({ error: loadError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [getInvitePreview, inviteToken, preview, isOffline, attemptCount]);

  function reloadPreview() {
    setResult({});
    setAttemptCount((count) => count + 1);
  }

  return { preview, error, reloadPreview };
}
