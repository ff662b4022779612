import { disableNetwork, enableNetwork, onSnapshot } from 'firebase/firestore';
import { fromSnapshot } from '../../functions/domain/documents.js';
import { getBackoffMs } from '../utils/backoff.js';
import { toServiceError } from './serviceError.js';

/** Keeps a listener open, resubscribing with backoff. `createHandler` runs once per subscription. */
function subscribeWithBackoff(source, createHandler, onError) {
  let failureCount = 0;
  let unsubscribe;
  let retryTimer;

  function openListener() {
    const handleSnapshot = createHandler();
    unsubscribe = onSnapshot(
      source,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) failureCount = 0;
        handleSnapshot(snapshot);
      },
      (error) => {
        failureCount += 1;
        retryTimer = setTimeout(openListener, getBackoffMs(failureCount));
        onError?.(toServiceError(error));
      },
    );
  }

  openListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/**
 * Calls `onData` with the server's documents for `source`. Offline, the SDK emits snapshots from its
 * empty memory cache; those only reach `onReachability`. An unchanged document keeps its identity.
 */
export function subscribeToQuery(source, { onData, onError, onReachability }) {
  function createHandler() {
    const documentsByPath = new Map();
    let hasUnreportedChanges = true;
    return (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') documentsByPath.delete(doc.ref.path);
        else documentsByPath.set(doc.ref.path, fromSnapshot(doc));
        hasUnreportedChanges = true;
      }
      onReachability?.(!snapshot.metadata.fromCache);
      if (snapshot.metadata.fromCache || !hasUnreportedChanges) return;
      hasUnreportedChanges = false;
      onData([...documentsByPath.values()]);
    };
  }
  return subscribeWithBackoff(source, createHandler, onError);
}

/** Calls `onData` with the server's document, or null if it does not exist. */
export function subscribeToDocument(reference, { onData, onError }) {
  function handleSnapshot(snapshot) {
    if (!snapshot.metadata.fromCache) onData(snapshot.exists() ? fromSnapshot(snapshot) : null);
  }
  return subscribeWithBackoff(reference, () => handleSnapshot, onError);
}

/** Closes Firestore's connection and, if `isConnected`, reopens it without waiting out its backoff. */
export async function resetFirestoreConnection({ firestore }, isConnected) {
  await Promise.all([disableNetwork(firestore), isConnected && enableNetwork(firestore)]);
}
