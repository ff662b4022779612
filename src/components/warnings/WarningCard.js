import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getBookingSchedule } from '../../../functions/domain/bookingSchedule.js';
import { joinFacts } from '../../../functions/domain/bookingText.js';
import { formatDate, formatDateRange } from '../../../functions/domain/format.js';
import { formatTravelerName } from '../../../functions/domain/travelers.js';
import {
  describeWarning,
  getMissingNightRun,
  listOpenWarnings,
} from '../../../functions/domain/warningText.js';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActions } from '../../hooks/useUser.js';
import { getTripWarnings } from '../../stores/tripViews.js';
import { bookingTypeStyles, colors, radii, spacing } from '../../styles/tokens.js';
import { Button } from '../base/Button.js';
import { Card } from '../base/Card.js';
import { Icon, IconTile } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

const ICONS_BY_KIND = { tight_connection: 'timer', overlap_stay: 'copy', missing_night: 'moon' };

function formatBookedTimes(booking, today) {
  const { start, end } = getBookingSchedule(booking);
  if (booking.type === 'hotel') return formatDateRange(start.date, end.date, today);
  return joinFacts(formatDate(start.date), end ? `${start.time}–${end.time}` : start.time);
}

function BookingLink({ booking, today, onPress }) {
  const { icon, color } = bookingTypeStyles[booking.type];
  return (
    <Touchable pressedScale={0.985} onPress={onPress} style={styles.booking}>
      <Row>
        <Icon name={icon} color={color} />
        <Column isFlexible gap={0}>
          <Text numberOfLines={2} style={styles.bookingTitle}>
            {booking.title}
          </Text>
          <Text variant="caption">{formatBookedTimes(booking, today)}</Text>
          {booking.travelers.length > 0 && (
            <Text variant="caption" numberOfLines={1}>
              {booking.travelers.map(formatTravelerName).join(', ')}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

/** One of `getTripWarnings(view)`: its explanation, its bookings and what the user can do. */
export function WarningCard({ warning, view, today }) {
  const navigation = useNavigation();
  const { setWarningDismissed } = useActions();
  const { showSnackbar } = useFeedback();
  const { key, kind, night, dismissed } = warning;
  const { title, explanation, advice, bookings } = describeWarning(warning, view, today);
  const tripId = view.trip.id;
  const color = dismissed ? colors.secondaryText : colors.warning;
  const canAddStay = kind === 'missing_night' && !dismissed;

  const [toggleDismissal] = useAsyncAction(async () => {
    await setWarningDismissed(tripId, key, !dismissed);
    showSnackbar(dismissed ? 'Warning restored' : 'Warning dismissed');
  });

  function addStay() {
    const openWarnings = listOpenWarnings(getTripWarnings(view));
    const initialDetails = getMissingNightRun(openWarnings, night);
    navigation.navigate('BookingForm', { tripId, type: 'hotel', initialDetails });
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <IconTile name={ICONS_BY_KIND[kind]} color={color} />
        <Column isFlexible gap={3}>
          <Text variant="label" color={color}>
            {title}
          </Text>
          <Text variant="strong">{explanation}</Text>
          {advice && !dismissed && <Text variant="caption">{advice}</Text>}
        </Column>
      </Row>
      {bookings.map((booking) => (
        <BookingLink
          key={booking.id}
          booking={booking}
          today={today}
          onPress={() => navigation.navigate('Booking', { tripId, bookingId: booking.id })}
        />
      ))}
      {(canAddStay || view.isOrganizer) && (
        <Row gap={4} style={styles.actions}>
          {view.isOrganizer && (
            <Button
              isCompact
              variant="text"
              title={dismissed ? 'Restore' : 'Dismiss'}
              onPress={toggleDismissal}
            />
          )}
          {canAddStay && (
            <Button isCompact variant="secondary" icon="add" title="Add a stay" onPress={addStay} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginBottom: spacing.gap },
  heading: { alignItems: 'flex-start', marginBottom: 2 },
  booking: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.control,
  },
  bookingTitle: { fontWeight: '600' },
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end', marginBottom: -6 },
});
