import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActions } from '../../hooks/useUser.js';
import { colors } from '../../styles/tokens.js';
import { Avatar } from '../base/Avatar.js';
import { Icon } from '../base/Icon.js';
import { IconButton } from '../base/IconButton.js';
import { ListRow } from '../base/ListRow.js';

const ROLE_NAMES = { organizer: 'Organizer', member: 'Member' };

function RemoveButton({ member: { tripId, userId, displayName } }) {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { removeMember } = useActions();

  const [confirmRemoval] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message:
        'They lose access right away. Their bookings and ideas stay.\n\nThe invite link is reset too, so they can’t use it to come back.',
      confirmLabel: 'Remove member',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(tripId, userId);
    showSnackbar(`${displayName} was removed, and the invite link was reset.`);
  });

  return (
    <IconButton
      icon="person-remove-outline"
      size={20}
      color={colors.secondaryText}
      label={`Remove ${displayName}`}
      onPress={confirmRemoval}
    />
  );
}

export const MemberRow = memo(function MemberRow({ member, isCurrentUser, canRemove }) {
  const { userId, displayName, role } = member;
  return (
    <ListRow
      leading={<Avatar name={displayName} size={44} />}
      title={displayName}
      subtitle={isCurrentUser ? `${ROLE_NAMES[role]} · You` : ROLE_NAMES[role]}
      trailing={
        role === 'organizer' ? (
          <Icon name="star" size={18} color={colors.brightAccent} style={styles.star} />
        ) : (
          // The list recycles rows; the key keeps a running removal with its own member.
          canRemove && <RemoveButton key={userId} member={member} />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  // Lines up with the centre of the remove buttons.
  star: { marginRight: 13 },
});
