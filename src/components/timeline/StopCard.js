import { StyleSheet, View } from 'react-native';
import { isTransportLeg } from '../../../functions/domain/booking.js';
import {
  ENDPOINT_NAMES,
  formatService,
  formatStayLength,
  getStopName,
  getStreetAddress,
  joinFacts,
} from '../../../functions/domain/bookingText.js';
import { getDaysBetween } from '../../../functions/domain/time.js';
import { bookingTypeStyles, colors } from '../../styles/tokens.js';
import { IconTile } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { cancelledTextStyle, ScheduleTime } from '../booking/ScheduleTime.js';

function describeStop(booking, side) {
  const eventName = ENDPOINT_NAMES[booking.type][side];
  if (isTransportLeg(booking)) {
    const title = getStopName(booking, side) ?? booking.title;
    return { title, subtitle: joinFacts(eventName, formatService(booking)) };
  }
  const detail =
    booking.type === 'car'
      ? getStreetAddress(booking, side)
      : side === 'start' && formatStayLength(booking);
  return { title: booking.title, subtitle: joinFacts(eventName, detail) };
}

/** The content of the card for one end of a stay or rental, or for an arrival on another date. */
export function StopCard({ booking, schedule, side }) {
  const { icon, color } = bookingTypeStyles[booking.type];
  const { title, subtitle } = describeStop(booking, side);
  const { isCancelled, [side]: endpoint } = schedule;
  return (
    <Row>
      <IconTile name={icon} color={isCancelled ? colors.secondaryText : color} />
      <Column isFlexible gap={2}>
        <Text variant="strong" numberOfLines={2} style={isCancelled && cancelledTextStyle}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <View style={styles.time}>
        <ScheduleTime
          isTrailing
          endpoint={endpoint}
          dayOffset={getDaysBetween(endpoint.bookedDate, endpoint.date)}
          isCancelled={isCancelled}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { maxWidth: '30%' },
});
