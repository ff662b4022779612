import { StyleSheet } from 'react-native';
import { getDurationMinutes } from '../../../functions/domain/bookingSchedule.js';
import {
  ENDPOINT_NAMES,
  formatStayLength,
  getStreetAddress,
} from '../../../functions/domain/bookingText.js';
import { describeBookingStatus } from '../../../functions/domain/flightStatusText.js';
import { formatDate, formatDuration, formatTimeAgo } from '../../../functions/domain/format.js';
import { bookingTypeStyles, colors } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { Chip } from '../base/Chip.js';
import { Column, Divider, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { AddressLink } from './AddressLink.js';
import { StatusChip } from './BookingChips.js';
import { FactGrid } from './FactGrid.js';
import { FlightRoute } from './FlightRoute.js';
import { cancelledTextStyle } from './ScheduleTime.js';
import { TrainRoute } from './TrainRoute.js';

// Opaque, because native gradients brighten between a translucent and an opaque colour.
const SHADES_BY_TYPE = { flight: '#332E1E', hotel: '#1C2838', train: '#122C24', car: '#2A2339' };

function PeriodEnd({ booking, schedule, side }) {
  const endpoint = schedule[side];
  return (
    <Column isFlexible gap={3}>
      <Text variant="label">{ENDPOINT_NAMES[booking.type][side]}</Text>
      <Text variant="heading" style={schedule.isCancelled && cancelledTextStyle}>
        {endpoint ? formatDate(endpoint.date) : 'Not set'}
      </Text>
      {endpoint?.time && (
        <Text variant="time" color={colors.secondaryText}>
          {endpoint.time}
        </Text>
      )}
    </Column>
  );
}

/** The name and the two dates of a stay or a rental. */
function Period({ booking, schedule }) {
  const { name, company } = booking.details;
  return (
    <>
      <Text variant="title" style={schedule.isCancelled && cancelledTextStyle}>
        {name ?? company ?? booking.title}
      </Text>
      <Row style={styles.period}>
        <PeriodEnd booking={booking} schedule={schedule} side="start" />
        <PeriodEnd booking={booking} schedule={schedule} side="end" />
      </Row>
    </>
  );
}

const BODIES_BY_TYPE = { flight: FlightRoute, train: TrainRoute, hotel: Period, car: Period };

function formatNote(booking, schedule, now) {
  if (booking.type === 'hotel') return formatStayLength(booking);
  if (booking.type === 'flight') {
    const { state, fetchedAt } = schedule.status ?? {};
    return fetchedAt && state !== 'unknown' ? `Updated ${formatTimeAgo(fetchedAt, now)}` : null;
  }
  const durationMinutes = getDurationMinutes(schedule);
  return durationMinutes && formatDuration(durationMinutes);
}

function listFacts({ details: { coach, seats = [], baggage } }, { status }) {
  return [
    { label: 'Gate', value: status?.gate },
    { label: 'Coach', value: coach },
    { label: seats.length === 1 ? 'Seat' : 'Seats', value: seats.join(', ') },
    { label: 'Baggage', value: baggage },
  ].filter(({ value }) => value);
}

function listAddresses(booking) {
  const [startAddress, endAddress] = ['start', 'end'].map((side) =>
    getStreetAddress(booking, side),
  );
  const sharedCaption = booking.type === 'hotel' ? 'Address' : 'Pick-up and drop-off at';
  const addresses =
    startAddress === endAddress
      ? [{ caption: sharedCaption, address: startAddress }]
      : [
          { caption: 'Pick-up at', address: startAddress },
          { caption: 'Drop-off at', address: endAddress },
        ];
  return addresses.filter(({ address }) => address);
}

/** The top card of the booking screen: status, route or dates, and what is needed on the day. */
export function BookingSummary({ booking, schedule, now }) {
  const { icon, color, label } = bookingTypeStyles[booking.type];
  const statusChip = describeBookingStatus(booking, schedule.status, now);
  const Body = BODIES_BY_TYPE[booking.type];
  const facts = listFacts(booking, schedule);
  const addresses = listAddresses(booking);
  return (
    <Card gradient={[SHADES_BY_TYPE[booking.type], colors.surface]} style={styles.card}>
      <Row isSpread gap={6} style={styles.wrapping}>
        {statusChip ? (
          <StatusChip {...statusChip} />
        ) : (
          <Chip icon={icon} color={color} text={label} />
        )}
        <Text variant="caption">{formatNote(booking, schedule, now)}</Text>
      </Row>
      <Body isLarge booking={booking} schedule={schedule} />
      {facts.length + addresses.length > 0 && <Divider />}
      {facts.length > 0 && <FactGrid facts={facts} />}
      {addresses.map((address) => (
        <AddressLink key={address.caption} {...address} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 18, borderColor: colors.strongBorder },
  wrapping: { flexWrap: 'wrap' },
  period: { alignItems: 'flex-start' },
});
