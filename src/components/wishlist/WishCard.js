import { StyleSheet } from 'react-native';
import { getLinkHost } from '../../../functions/domain/wishlist.js';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useActions } from '../../hooks/useUser.js';
import { colors, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { Avatar } from '../base/Avatar.js';
import { Card } from '../base/Card.js';
import { Chip } from '../base/Chip.js';
import { Icon } from '../base/Icon.js';
import { IconButton } from '../base/IconButton.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { VoteButton } from './VoteButton.js';

function WishLink({ url }) {
  const { openWebLink } = useOpenLink();
  const host = getLinkHost(url);
  if (!host) return null;
  return (
    <Touchable role="link" label={host} onPress={() => openWebLink(url)} style={styles.link}>
      <Icon name="link" size={16} color={colors.brightAccent} />
      <Text color={colors.brightAccent} numberOfLines={1} ellipsizeMode="head">
        {host}
      </Text>
    </Touchable>
  );
}

/** `wishItem` is an element of `rankWishItems`. */
export function WishCard({ wishItem }) {
  const { title, note, url, authorName, hasVoted, isOwn, isPending } = wishItem;
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { setVote, deleteWish } = useActions();

  const [toggleVote] = useAsyncAction(() => setVote(wishItem, !hasVoted));
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this idea?',
      message: `“${title}” and its votes will be removed for everyone.`,
      confirmLabel: 'Delete idea',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteWish(wishItem);
    showSnackbar('Idea deleted');
  });

  return (
    <Card style={[styles.card, isPending && styles.pending]}>
      <Row style={styles.summary}>
        <Column isFlexible gap={4}>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          {Boolean(note) && <Text color={colors.secondaryText}>{note}</Text>}
          <WishLink url={url} />
        </Column>
        <VoteButton wishItem={wishItem} onPress={toggleVote} />
      </Row>
      <Row gap={8} style={styles.byline}>
        {authorName ? <Avatar name={authorName} /> : <Icon name="person-circle" size={26} />}
        <Text variant="caption" numberOfLines={1} style={styles.author}>
          {isOwn ? 'You' : (authorName ?? 'Former member')}
        </Text>
        {isPending && <Chip icon="cloud-upload" text="Waiting to sync" />}
        {isOwn && (
          <IconButton
            icon="trash-outline"
            size={18}
            color={colors.secondaryText}
            label={`Delete ${title}`}
            onPress={confirmDeletion}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  pending: { borderStyle: 'dashed', borderColor: colors.strongBorder },
  summary: { alignItems: 'flex-start' },
  // The negative margin keeps a full-size target from spreading the lines apart.
  link: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginTop: -10,
    marginBottom: -10,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  byline: { minHeight: MIN_TARGET_SIZE, marginTop: 2, paddingRight: 4 },
  author: { flex: 1 },
});
