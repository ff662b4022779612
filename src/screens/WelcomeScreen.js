import { useStore } from 'zustand';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { DisplayNameForm, useDisplayNameForm } from '../components/form/DisplayNameForm.js';
import { useSignOut } from '../hooks/useSignOut.js';
import { useActions, useUser } from '../hooks/useUser.js';

/** Shown after sign-in until the profile has loaded and has a display name. */
export function WelcomeScreen() {
  const { profile, error } = useStore(useUser().account);
  const { updateProfile } = useActions();
  const signOut = useSignOut();
  const nameForm = useDisplayNameForm();
  const footer = <Button isCompact variant="text" title="Use another account" onPress={signOut} />;

  if (!profile) {
    return (
      <Screen isRoot title="Trips" footer={error && footer}>
        <LoadingState subject="your account" error={error} cardHeights={[150, 150]} />
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      <ScrollBody>
        <EmptyState
          icon="person-outline"
          title="What’s your name?"
          message="The people you travel with will see it."
        >
          <DisplayNameForm form={nameForm} submitTitle="Continue" onSubmit={updateProfile} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
