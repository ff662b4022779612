import { useEffect, useState } from 'react';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Banner } from '../components/base/Banner.js';
import { Button } from '../components/base/Button.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { FadeIn } from '../components/base/FadeIn.js';
import { Skeleton } from '../components/base/Skeleton.js';
import { InvitePreview } from '../components/members/InvitePreview.js';
import { useFeedback, useSession } from '../hooks/useApp.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useInvitePreview } from '../hooks/useInvitePreview.js';
import { useActions } from '../hooks/useUser.js';
import { colors } from '../styles/tokens.js';
import { getErrorMessage } from '../utils/errorMessages.js';

const CONNECTION_NEEDED = 'You need a connection to join';

function InviteFailure({ error, onRetry, onLeave }) {
  if (error.code === 'invite-invalid') {
    return (
      <EmptyState
        icon="unlink-outline"
        title={getErrorMessage(error)}
        message="The link was reset or the trip was deleted. Ask the organizer for a new one."
      >
        <Button title="Go back" variant="secondary" onPress={onLeave} />
      </EmptyState>
    );
  }
  const isUnreachable = error.code === 'unreachable';
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      color={isUnreachable ? colors.info : colors.danger}
      title={isUnreachable ? CONNECTION_NEEDED : 'We couldn’t open this invite'}
      message={
        isUnreachable ? 'We’ll open the invite when you’re back online.' : getErrorMessage(error)
      }
    >
      <Button title="Retry" variant="secondary" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

function Invite({ inviteToken, navigation }) {
  const { showSnackbar } = useFeedback();
  const { joinTrip } = useActions();
  const { preview, error: previewError, reloadPreview } = useInvitePreview(inviteToken);
  const [joinError, setJoinError] = useState(null);
  const openTrip = () => navigation.replace('Trip', { tripId: preview.tripId });

  const [joinAndOpenTrip, isJoining] = useAsyncAction(async () => {
    setJoinError(null);
    await joinTrip(inviteToken);
    showSnackbar(`You joined “${preview.name}”`);
    if (navigation.isFocused()) openTrip();
  }, setJoinError);

  const failure = joinError?.code === 'invite-invalid' ? joinError : previewError;
  if (failure || !preview) {
    return (
      <Screen title="Invite">
        <ScrollBody>
          {failure ? (
            <InviteFailure error={failure} onRetry={reloadPreview} onLeave={navigation.goBack} />
          ) : (
            <Skeleton cardHeights={[150, 74, 198]} />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const footer = preview.isMember ? (
    <Button title="Open trip" onPress={openTrip} />
  ) : (
    <>
      {joinError && (
        <Banner
          icon="alert-circle"
          color={colors.danger}
          text={joinError.code === 'unreachable' ? CONNECTION_NEEDED : getErrorMessage(joinError)}
        />
      )}
      <Button title="Join" isLoading={isJoining} onPress={joinAndOpenTrip} />
    </>
  );
  return (
    <Screen title={preview.isMember ? 'Invite' : 'You’re invited'} footer={footer}>
      <FadeIn>
        <ScrollBody>
          <InvitePreview preview={preview} />
        </ScrollBody>
      </FadeIn>
    </Screen>
  );
}

export function JoinScreen({ navigation, route }) {
  const { inviteToken } = route.params;
  const setPendingInviteToken = useSession((session) => session.setPendingInviteToken);

  // Unlike an unmount, this event is not raised by a restart or an expired session.
  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingInviteToken(null)),
    [navigation, setPendingInviteToken],
  );

  return <Invite key={inviteToken} inviteToken={inviteToken} navigation={navigation} />;
}
