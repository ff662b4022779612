import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../functions/domain/bookingText.js';
import { formatTimeAgo } from '../../../functions/domain/format.js';
import { colors, getTint } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { Chip } from '../base/Chip.js';
import { IconTile } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

const STYLE_BY_KIND = {
  delay: { name: 'time', color: colors.warning },
  gate_change: { name: 'swap-horizontal', color: colors.info },
  cancellation: { name: 'close-circle', color: colors.danger },
  tight_connection: { name: 'walk', color: colors.warning },
};

const READ_GRADIENT = [colors.surface, colors.background];

/** `missingText` says that the alert's trip or booking is gone. */
export function AlertCard({ alert, tripName, missingText, now, onPress }) {
  const { kind, title, body, createdAt, readAt } = alert;
  const caption = joinFacts(formatTimeAgo(createdAt, now), tripName);
  return (
    <Card
      gradient={readAt ? READ_GRADIENT : undefined}
      style={!readAt && styles.unreadCard}
      label={[!readAt && 'Unread', title, body, caption, missingText].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row style={styles.content}>
        <IconTile size={40} name="notifications" {...STYLE_BY_KIND[kind]} />
        <Column isFlexible gap={4}>
          <Row isSpread gap={8} style={styles.content}>
            <Text variant="strong" color={readAt ? colors.secondaryText : colors.text}>
              {title}
            </Text>
            {!readAt && <View style={styles.unreadDot} />}
          </Row>
          <Text color={colors.secondaryText}>{body}</Text>
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
          {Boolean(missingText) && (
            <Row>
              <Chip text={missingText} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  unreadCard: { borderColor: getTint(colors.accent, 0.3) },
  unreadDot: {
    width: 9,
    height: 9,
    marginTop: 5,
    borderRadius: 5,
    backgroundColor: colors.brightAccent,
  },
});
