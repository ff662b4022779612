import { StyleSheet } from 'react-native';
import { formatTimeAgo } from '../../../functions/domain/format.js';
import { colors } from '../../styles/tokens.js';
import { describeInboxOutcome, isFromUnknownSender } from '../../utils/inboxItems.js';
import { Card } from '../base/Card.js';
import { Chip } from '../base/Chip.js';
import { Icon } from '../base/Icon.js';
import { Column, Divider, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

const CHIPS_BY_STATE = {
  processing: { text: 'Processing', color: colors.info },
  added: { text: 'Added', color: colors.success, icon: 'checkmark' },
  needs_review: { text: 'Needs review', color: colors.warning },
  failed: { text: 'Failed', color: colors.danger },
};

function getActionText(item) {
  if (item.state === 'needs_review') return 'Review';
  if (item.state !== 'failed') return 'View';
  return isFromUnknownSender(item) ? 'How to fix' : 'Enter by hand';
}

/** One forwarded mail. `bookings` are the ones it led to; without `onPress` it offers no action. */
export function InboxItemCard({ item, bookings, now, onPress }) {
  const outcome = describeInboxOutcome(item, bookings);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={10} style={styles.header}>
        <Column isFlexible gap={3}>
          <Text variant="strong" numberOfLines={2}>
            {item.subject}
          </Text>
          <Row gap={0}>
            <Text variant="caption" numberOfLines={1}>
              {item.sender}
            </Text>
            <Text variant="caption" style={styles.time}>
              {` · ${formatTimeAgo(item.receivedAt, now)}`}
            </Text>
          </Row>
        </Column>
        <Chip {...CHIPS_BY_STATE[item.state]} />
      </Row>
      <Divider />
      <Row gap={10}>
        <Column isFlexible gap={2}>
          <Text>{outcome ?? item.error}</Text>
          {Boolean(outcome && item.error) && <Text variant="caption">{item.error}</Text>}
        </Column>
        {onPress && (
          <Row gap={2}>
            <Text color={colors.brightAccent} maxFontSizeMultiplier={1.3} style={styles.action}>
              {getActionText(item)}
            </Text>
            <Icon name="chevron-forward" size={15} color={colors.accent} />
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  header: { alignItems: 'flex-start' },
  time: { flexShrink: 0 },
  action: { fontWeight: '700' },
});
