import { StyleSheet } from 'react-native';
import { isTransportLeg } from '../../functions/domain/booking.js';
import { getBookingSchedule } from '../../functions/domain/bookingSchedule.js';
import { formatServiceNumber, joinFacts } from '../../functions/domain/bookingText.js';
import { formatDate } from '../../functions/domain/format.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { RefusedEdits } from '../components/app/RefusedEdits.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Banner } from '../components/base/Banner.js';
import { Button } from '../components/base/Button.js';
import { Card } from '../components/base/Card.js';
import { CopyCard } from '../components/base/CopyCard.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { IconButton } from '../components/base/IconButton.js';
import { Text } from '../components/base/Text.js';
import { BoardingPassCard } from '../components/boardingPass/BoardingPassCard.js';
import { BookingFields } from '../components/booking/BookingFields.js';
import { BookingSummary } from '../components/booking/BookingSummary.js';
import { FlightStatusNotice } from '../components/booking/FlightStatusNotice.js';
import { useFeedback } from '../hooks/useApp.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useNow } from '../hooks/useNow.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { useActions } from '../hooks/useUser.js';
import { canEditBooking } from '../stores/tripViews.js';
import { bookingTypeStyles, colors } from '../styles/tokens.js';

function getHeading(booking, { start }, trip) {
  const { airline, operator } = booking.details;
  const serviceNumber = isTransportLeg(booking) && formatServiceNumber(booking);
  return {
    title: serviceNumber || bookingTypeStyles[booking.type].label,
    subtitle: joinFacts(airline ?? operator ?? trip.name, start && formatDate(start.date)),
  };
}

function BookingDetail({ view, booking, refusedEdits, navigation }) {
  const now = useNow();
  const { deleteBooking } = useActions();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const schedule = getBookingSchedule(booking, view.flightStatusesByBookingId[booking.id]);
  const canEdit = canEditBooking(view, booking);
  const openForm = () =>
    navigation.navigate('BookingForm', { tripId: view.trip.id, bookingId: booking.id });

  const [confirmDeletion] = useAsyncAction(async () => {
    const scope = view.members.length > 1 ? 'this trip for everyone' : 'this trip';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this booking?',
      message: `${booking.title} will be removed from ${scope}. This doesn’t cancel the reservation.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteBooking(booking);
    showSnackbar('Booking deleted');
  });

  return (
    <Screen
      {...getHeading(booking, schedule, view.trip)}
      actions={
        canEdit && <IconButton icon="create-outline" label="Edit booking" onPress={openForm} />
      }
    >
      <ScrollBody>
        {refusedEdits}
        {booking.isPending && (
          <Banner icon="cloud-upload" color={colors.secondaryText} text="Waiting to sync" />
        )}
        {booking.reviewState === 'needs_review' && (
          <Banner
            icon="help-circle"
            text="Some details need a check"
            detail={
              canEdit
                ? 'We couldn’t read all of this booking for certain.'
                : 'The organizer, or whoever added it, can confirm them.'
            }
            actionLabel="Review"
            onPress={canEdit ? openForm : undefined}
          />
        )}
        <BookingSummary booking={booking} schedule={schedule} now={now} />
        <FlightStatusNotice booking={booking} status={schedule.status} now={now} />
        {booking.confirmationCode && (
          <CopyCard
            label="Confirmation"
            subject="Confirmation code"
            value={booking.confirmationCode}
            valueStyle={styles.code}
          />
        )}
        <BoardingPassCard view={view} booking={booking} />
        {booking.notes && (
          <Card style={styles.notes}>
            <Text variant="label">Notes</Text>
            <Text selectable>{booking.notes}</Text>
          </Card>
        )}
        <BookingFields booking={booking} schedule={schedule} view={view} />
        {canEdit && (
          <Button variant="dangerText" title="Delete booking" onPress={confirmDeletion} />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function BookingScreen({ navigation, route }) {
  const view = useOpenTrip();
  const { bookingId } = route.params;
  const booking = view.bookings.find(({ id }) => id === bookingId);
  const refusedEdits = (
    <RefusedEdits mutations={view.mutations.filter(({ targetId }) => targetId === bookingId)} />
  );

  if (booking) {
    return (
      <BookingDetail
        view={view}
        booking={booking}
        refusedEdits={refusedEdits}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title="Booking" subtitle={view.trip.name}>
      {view.hasLoaded('bookings') ? (
        <ScrollBody>
          {refusedEdits}
          <EmptyState
            icon="trash-outline"
            title="This booking was deleted"
            message="It’s no longer part of the trip."
          >
            <Button title="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <LoadingState
          subject="this booking"
          error={view.getLoadError('bookings')}
          cardHeights={[230, 74, 160]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, fontWeight: '700', letterSpacing: 2 },
  notes: { gap: 6 },
});
