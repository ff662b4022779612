import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../functions/domain/bookingText.js';
import { useUpNext } from '../../hooks/useUpNext.js';
import { bookingTypeStyles, colors } from '../../styles/tokens.js';
import { IconTile } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

/** Up next as the last line of a trip's card. */
export function UpNextSummary({ view, now }) {
  const upNext = useUpNext(view, now);
  if (!upNext) return null;
  const { booking, phase, countdown, subject, facts } = upNext;
  const { icon, color } = bookingTypeStyles[booking.type];
  return (
    <Row style={styles.summary}>
      <IconTile name={icon} color={phase === 'cancelled' ? colors.danger : color} size={40} />
      <Column isFlexible gap={1}>
        <Text style={styles.headline}>{countdown}</Text>
        <Text variant="caption" color={colors.text} numberOfLines={1}>
          {subject}
        </Text>
        {facts.length > 0 && (
          <Text variant="caption" numberOfLines={2}>
            {joinFacts(...facts.map(({ label, value }) => `${label} ${value}`))}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginTop: 10,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: colors.strongBorder,
  },
  headline: { fontWeight: '700' },
});
