import { StyleSheet } from 'react-native';
import { getDurationMinutes } from '../../../functions/domain/bookingSchedule.js';
import {
  formatSeating,
  formatService,
  getCustomTitle,
  joinFacts,
} from '../../../functions/domain/bookingText.js';
import { formatDuration } from '../../../functions/domain/format.js';
import { formatTravelerName } from '../../../functions/domain/travelers.js';
import { bookingTypeStyles, colors } from '../../styles/tokens.js';
import { AvatarStack } from '../base/Avatar.js';
import { Icon } from '../base/Icon.js';
import { Divider, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { FlightRoute } from '../booking/FlightRoute.js';
import { TrainRoute } from '../booking/TrainRoute.js';

function Footer({ booking, schedule }) {
  const gate = !schedule.isCancelled && schedule.status?.gate;
  const seating = formatSeating(booking);
  const names = booking.travelers.map(formatTravelerName);
  if (!gate && !seating && names.length === 0) return null;
  return (
    <>
      <Divider />
      <Row gap={8}>
        {Boolean(gate) && (
          <Text color={colors.brightAccent} style={styles.gate}>{`Gate ${gate}`}</Text>
        )}
        <Text variant="caption" numberOfLines={2} style={styles.seating}>
          {seating || (!gate && names.join(', '))}
        </Text>
        {names.length > 0 && <AvatarStack names={names} />}
      </Row>
    </>
  );
}

/** The content of the card on a flight's or train's departure day. */
export function LegCard({ booking, schedule, statusChip }) {
  const { icon, color, label } = bookingTypeStyles[booking.type];
  const isFlight = booking.type === 'flight';
  const Route = isFlight ? FlightRoute : TrainRoute;
  const durationMinutes = !isFlight && getDurationMinutes(schedule);
  return (
    <>
      <Row isSpread gap={6} style={styles.header}>
        <Row gap={10} style={styles.service}>
          {!isFlight && <Icon name={icon} size={18} color={color} />}
          <Text numberOfLines={2} style={styles.serviceName}>
            {joinFacts(getCustomTitle(booking), formatService(booking)) || label}
          </Text>
        </Row>
        {statusChip ||
          (durationMinutes && <Text variant="caption">{formatDuration(durationMinutes)}</Text>)}
      </Row>
      <Route booking={booking} schedule={schedule} />
      <Footer booking={booking} schedule={schedule} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  service: { flexShrink: 1 },
  serviceName: { fontWeight: '600' },
  gate: { fontWeight: '700' },
  seating: { flex: 1 },
});
