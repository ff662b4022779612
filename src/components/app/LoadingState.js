import { useIsOffline } from '../../hooks/useApp.js';
import { useActions } from '../../hooks/useUser.js';
import { colors } from '../../styles/tokens.js';
import { Button } from '../base/Button.js';
import { EmptyState } from '../base/EmptyState.js';
import { Skeleton } from '../base/Skeleton.js';
import { ScrollBody } from './Screen.js';

/**
 * The body of a screen whose data is in neither the cache nor memory: a skeleton, or the reason it
 * cannot load and Retry. `subject` completes "We couldn’t load …".
 */
export function LoadingState({ subject, error, cardHeights }) {
  const isOffline = useIsOffline();
  const { retryLoading } = useActions();

  if (!error && !isOffline) {
    return (
      <ScrollBody scrollEnabled={false}>
        <Skeleton cardHeights={cardHeights} />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <EmptyState
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        color={isOffline ? colors.info : colors.danger}
        title={isOffline ? 'Not on this phone yet' : 'That didn’t load'}
        message={
          isOffline ? `Connect to the internet to load ${subject}.` : `We couldn’t load ${subject}.`
        }
      >
        <Button title="Retry" variant="secondary" icon="refresh" onPress={retryLoading} />
      </EmptyState>
    </ScrollBody>
  );
}
