import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getStreetAddress } from '../../../functions/domain/bookingText.js';
import { describeBookingStatus } from '../../../functions/domain/flightStatusText.js';
import { useUpNext } from '../../hooks/useUpNext.js';
import { colors, getTint, gradients } from '../../styles/tokens.js';
import { Button } from '../base/Button.js';
import { Card } from '../base/Card.js';
import { Column, Divider, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { AddressLink } from '../booking/AddressLink.js';
import { StatusChip } from '../booking/BookingChips.js';
import { FactGrid } from '../booking/FactGrid.js';

function getDestination({ booking, side, stay }) {
  if (stay)
    return { caption: `Tonight · ${stay.title}`, address: stay.details.address ?? stay.title };
  const address = getStreetAddress(booking, side);
  return address && { caption: 'Directions', address };
}

/** The next step of the trip, with a countdown and what its phase needs. */
export function UpNextCard({ view, now }) {
  const navigation = useNavigation();
  const upNext = useUpNext(view, now);
  if (!upNext) return null;

  const { booking, schedule, phase, countdown, subject, facts } = upNext;
  const params = { tripId: view.trip.id, bookingId: booking.id };
  const statusChip = schedule.status && describeBookingStatus(booking, schedule.status, now);
  const destination = getDestination(upNext);
  const isCancelled = phase === 'cancelled';
  const hasPass = booking.barcodes?.length > 0 && !isCancelled;

  return (
    <Card gradient={isCancelled ? gradients.dangerCard : gradients.accentCard} style={styles.card}>
      <Touchable pressedScale={0.985} onPress={() => navigation.navigate('Booking', params)}>
        <Column>
          <Column gap={2}>
            <Row isSpread gap={6} style={styles.heading}>
              <Text variant="label" color={colors.brightAccent}>
                Up next
              </Text>
              {statusChip && !isCancelled && <StatusChip {...statusChip} />}
            </Row>
            <Text variant="title" style={styles.countdown}>
              {countdown}
            </Text>
            <Text numberOfLines={2}>{subject}</Text>
          </Column>
          {facts.length > 0 && <FactGrid facts={facts} />}
        </Column>
      </Touchable>
      {destination && (
        <Column gap={6}>
          <Divider />
          <AddressLink {...destination} />
        </Column>
      )}
      {hasPass && !(destination && booking.type === 'flight') && (
        <Button
          isCompact
          variant="secondary"
          icon="qr-code"
          iconColor={colors.brightAccent}
          title={booking.type === 'flight' ? 'Show boarding pass' : 'Show ticket'}
          onPress={() => navigation.navigate('BoardingPass', params)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: 12, borderColor: getTint(colors.accent, 0.35) },
  heading: { minHeight: 25, flexWrap: 'wrap' },
  countdown: { fontSize: 23, fontVariant: ['tabular-nums'] },
});
