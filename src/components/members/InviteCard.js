import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { buildInviteLink } from '../../../functions/domain/inviteLinks.js';
import { TRIP_LIMITS } from '../../../functions/domain/limits.js';
import { useAdapters, useConfig, useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useActions } from '../../hooks/useUser.js';
import { colors, gradients, radii } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { Button } from '../base/Button.js';
import { Card } from '../base/Card.js';
import { Icon } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { InviteQrSheet } from './InviteQrSheet.js';

function LinkAction({ icon, title, onPress }) {
  return (
    <Touchable label={title} onPress={onPress} style={styles.linkAction}>
      <Icon name={icon} size={21} color={colors.brightAccent} />
      <Text variant="caption" color={colors.text} align="center" style={styles.linkActionTitle}>
        {title}
      </Text>
    </Touchable>
  );
}

function InviteActions({ trip, inviteToken }) {
  const { shareSheet } = useAdapters();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { resetInviteToken } = useActions();
  const copyText = useCopyText();
  const [isQrOpen, setIsQrOpen] = useState(false);
  const inviteLink = buildInviteLink(useConfig().linkBaseUrl, inviteToken);

  const [shareLink] = useAsyncAction(() =>
    shareSheet.shareText(`Join “${trip.name}” on Fellowfare: ${inviteLink}`),
  );
  const [resetLink] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the invite link?',
      message:
        'The links and QR codes you’ve shared will stop working. Everyone who has joined stays.',
      confirmLabel: 'Reset link',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await resetInviteToken(trip.id);
    showSnackbar('Link reset. Only the new one works now.');
  });

  return (
    <Column gap={10}>
      <Button icon="share-outline" title="Share invite" onPress={shareLink} />
      <Row gap={8}>
        <LinkAction icon="qr-code-outline" title="QR code" onPress={() => setIsQrOpen(true)} />
        <LinkAction
          icon="copy-outline"
          title="Copy link"
          onPress={() => copyText(inviteLink, 'Invite link')}
        />
        <LinkAction icon="refresh" title="Reset link" onPress={resetLink} />
      </Row>
      <InviteQrSheet
        isOpen={isQrOpen}
        inviteLink={inviteLink}
        tripName={trip.name}
        onClose={() => setIsQrOpen(false)}
      />
    </Column>
  );
}

function describeInvite({ trip, inviteToken }) {
  if (!inviteToken) return 'Your invite link will be here once this trip has synced.';
  if (trip.memberCount >= TRIP_LIMITS.members) return getErrorMessage({ code: 'trip-full' });
  return 'Anyone who has the link can join this trip and see all of its bookings.';
}

/** The organizer's ways to hand out, and to withdraw, the invite link of `view`. */
export function InviteCard({ view }) {
  const { trip, inviteToken } = view;
  return (
    <Card gradient={gradients.accentCard} style={styles.card}>
      <Column gap={4}>
        <Text variant="heading" role="heading">
          Who’s coming along?
        </Text>
        <Text color={colors.secondaryText}>{describeInvite(view)}</Text>
      </Column>
      {inviteToken && <InviteActions trip={trip} inviteToken={inviteToken} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  linkAction: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
  linkActionTitle: { fontWeight: '600' },
});
