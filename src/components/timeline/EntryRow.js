import { StyleSheet, View } from 'react-native';
import { isTransportLeg } from '../../../functions/domain/booking.js';
import { getBookingSchedule } from '../../../functions/domain/bookingSchedule.js';
import { colors, spacing } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { Icon } from '../base/Icon.js';
import { Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { BookingFlags, StatusChip } from '../booking/BookingChips.js';
import { LegCard } from './LegCard.js';
import { StopCard } from './StopCard.js';

const PENDING_GRADIENT = [colors.background, colors.background];

function Connector({ icon, text, color = colors.secondaryText, style }) {
  return (
    <Row gap={6} style={[styles.connector, style]}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

/** The card of one timeline entry, with the gap before it and the change of zone after it. */
export function EntryRow({
  booking,
  status,
  side,
  gapText,
  isGapTight,
  zoneChangeText,
  statusText,
  statusTone,
  isRefused,
  onOpen,
}) {
  const schedule = getBookingSchedule(booking, status);
  const isDeparture = isTransportLeg(booking) && side === 'start';
  const statusChip = statusText && <StatusChip text={statusText} tone={statusTone} />;
  return (
    <View style={styles.row}>
      {gapText && (
        <Connector
          icon={isGapTight ? 'warning' : 'time-outline'}
          color={isGapTight ? colors.warning : undefined}
          text={gapText}
          style={styles.gap}
        />
      )}
      <Card
        gradient={booking.isPending ? PENDING_GRADIENT : undefined}
        onPress={() => onOpen(booking)}
        style={[styles.card, booking.isPending && styles.pending, isRefused && styles.refused]}
      >
        {isDeparture ? (
          <LegCard booking={booking} schedule={schedule} statusChip={statusChip} />
        ) : (
          <StopCard booking={booking} schedule={schedule} side={side} />
        )}
        <BookingFlags booking={booking} isRefused={isRefused}>
          {!isDeparture && schedule.isCancelled && statusChip}
        </BookingFlags>
      </Card>
      {zoneChangeText && (
        <Connector icon="globe-outline" text={zoneChangeText} style={styles.zoneChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.gap },
  card: { gap: 10, paddingVertical: 14 },
  pending: { borderStyle: 'dashed', borderColor: colors.secondaryText, opacity: 0.85 },
  refused: { borderColor: colors.danger },
  connector: {
    marginLeft: 37,
    paddingLeft: 12,
    borderLeftWidth: 2,
    borderLeftColor: colors.control,
  },
  // Each extends its line across the space between two rows.
  gap: { marginTop: -spacing.gap, paddingVertical: 10 },
  zoneChange: { marginBottom: -spacing.gap, paddingVertical: 10 },
});
