import { useAdapters, useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { useActions, useMutations, useTripViews, useUser } from '../../hooks/useUser.js';
import { colors } from '../../styles/tokens.js';
import { describeAccountLoss, describeUnsentLoss } from '../../utils/lossDescriptions.js';
import { SettingsGroup, SettingsRow } from './SettingsGroup.js';

const DELETED_TEXT = 'Your account was deleted.';
const APPLE_STILL_LINKED_TEXT = `${DELETED_TEXT} To unlink Apple too, remove Fellowfare under Sign in with Apple in your phone’s settings.`;

function SignOutRow() {
  const { requestConfirmation } = useFeedback();
  const unsentCount = useMutations().length;
  const signOut = useSignOut();

  const [confirmSignOut] = useAsyncAction(async () => {
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: 'Sign out before syncing?',
        message: `${describeUnsentLoss(unsentCount)} To keep everything, stay signed in until you’re back online.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  });

  return <SettingsRow icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />;
}

function DeleteAccountRow() {
  const { socialSignIn } = useAdapters();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { userId, tripViews } = useUser();
  const isListComplete = useTripViews((state) => state.isListComplete);
  const { deleteAccountData } = useActions();
  const signOut = useSignOut();

  /** A failed revocation does not block the deletion; a cancelled one does. */
  const [deleteAccount, isDeleting] = useAsyncAction(async () => {
    let resultText = DELETED_TEXT;
    try {
      if (!(await socialSignIn.revokeAccess())) return;
    } catch (error) {
      console.warn(`socialSignIn.revokeAccess failed: ${error.message}`);
      resultText = APPLE_STILL_LINKED_TEXT;
    }
    await deleteAccountData();
    await signOut();
    showSnackbar(resultText);
  });

  async function confirmDeletion() {
    if (!isListComplete) {
      showSnackbar('Your trips have to load first, so we can show what would be deleted.');
      return;
    }
    const trips = Object.values(tripViews.getState().viewsById).map(({ trip }) => trip);
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: describeAccountLoss(trips, userId),
      confirmLabel: 'Delete my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount();
  }

  return (
    <SettingsRow
      icon="trash-outline"
      color={colors.danger}
      title={isDeleting ? 'Deleting your account…' : 'Delete account'}
      isLoading={isDeleting}
      onPress={confirmDeletion}
    />
  );
}

export function AccountSection() {
  return (
    <SettingsGroup>
      <SignOutRow />
      <DeleteAccountRow />
    </SettingsGroup>
  );
}
