import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatFlightNumber } from '../../../functions/domain/airlines.js';
import { getBookingSchedule } from '../../../functions/domain/bookingSchedule.js';
import { formatDate } from '../../../functions/domain/format.js';
import { paperColors, radii } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Barcode } from './Barcode.js';

// Scanners need this much white around the symbol.
const QUIET_ZONE = 28;

function listFacts(booking, storedStatus, { seats }) {
  const { details, confirmationCode } = booking;
  const { start, status } = getBookingSchedule(booking, storedStatus);
  const facts = [
    ['Flight', details.flightNumber && formatFlightNumber(details.flightNumber)],
    ['Train', details.trainNumber],
    ['Date', start && formatDate(start.date, 'd MMM')],
    ['Time', start?.time],
    ['Gate', status?.gate],
    ['Coach', details.coach],
    [seats.length > 1 ? 'Seats' : 'Seat', seats.join(', ')],
    ['Booking', confirmationCode],
  ];
  return facts.filter(([, value]) => value);
}

function PassHeading({ booking }) {
  const { fromIata, toIata } = booking.details;
  if (!fromIata || !toIata) {
    return (
      <Text variant="heading" color={paperColors.text}>
        {booking.title}
      </Text>
    );
  }
  return (
    <Row isSpread>
      <Text variant="hero" color={paperColors.text}>
        {fromIata}
      </Text>
      <Icon name="airplane" size={24} color={paperColors.accent} />
      <Text variant="hero" color={paperColors.text}>
        {toIata}
      </Text>
    </Row>
  );
}

/** One traveler's pass, as wide as the screen. */
export function PassPage({ booking, status, pass }) {
  const { width, height } = useWindowDimensions();
  return (
    <ScrollView style={{ width }} contentContainerStyle={styles.page}>
      <View style={styles.barcode}>
        <Barcode
          barcode={pass.barcode}
          maxWidth={width - 2 * QUIET_ZONE}
          maxHeight={height * 0.35}
        />
        {Boolean(pass.travelerName) && (
          <Text variant="heading" color={paperColors.text} align="center">
            {pass.travelerName}
          </Text>
        )}
      </View>
      <Column style={styles.summary}>
        <PassHeading booking={booking} />
        <View style={styles.facts}>
          {listFacts(booking, status, pass).map(([label, value]) => (
            <Column key={label} gap={2} style={styles.fact}>
              <Text variant="label" color={paperColors.secondaryText}>
                {label}
              </Text>
              <Text variant="time" color={paperColors.text}>
                {value}
              </Text>
            </Column>
          ))}
        </View>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 16 },
  barcode: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: QUIET_ZONE - 8,
    paddingVertical: 16,
  },
  summary: { padding: 18, borderRadius: radii.card, backgroundColor: paperColors.tint },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: paperColors.border,
  },
  fact: { minWidth: '33%', paddingRight: 12 },
});
