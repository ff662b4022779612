import { useState } from 'react';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { BookingEditor } from '../components/bookingForm/BookingEditor.js';
import { NewBookingForm } from '../components/bookingForm/NewBookingForm.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { canEditBooking } from '../stores/tripViews.js';

function UnavailableState({ actionTitle, onAction, ...emptyStateProps }) {
  return (
    <ScrollBody>
      <EmptyState {...emptyStateProps}>
        <Button title={actionTitle} variant="secondary" onPress={onAction} />
      </EmptyState>
    </ScrollBody>
  );
}

export function BookingFormScreen({ navigation, route }) {
  const { bookingId, type, initialDetails, hasUnreadableTicket } = route.params;
  const view = useOpenTrip();
  const storedBooking = view.bookings.find(({ id }) => id === bookingId);
  // Outlives the stored booking, so that a deletion by someone else does not close the form.
  const [booking, setBooking] = useState(storedBooking);
  if (storedBooking && storedBooking !== booking) setBooking(storedBooking);

  if (!bookingId) {
    return (
      <NewBookingForm
        type={type}
        initialDetails={initialDetails}
        hasUnreadableTicket={hasUnreadableTicket}
      />
    );
  }
  if (booking && canEditBooking(view, booking)) {
    return <BookingEditor booking={booking} isDeleted={!storedBooking} />;
  }

  const creator = view.members.find(({ userId }) => userId === booking?.createdBy);
  const editors =
    creator?.role === 'member' ? `${creator.displayName} or the organizer` : 'the organizer';
  return (
    <Screen title="Edit booking" subtitle={view.trip.name}>
      {booking && (
        <UnavailableState
          icon="lock-closed-outline"
          title="You can’t edit this one"
          message={`Only ${editors} can change this booking.`}
          actionTitle="View booking"
          onAction={() => navigation.replace('Booking', { tripId: view.trip.id, bookingId })}
        />
      )}
      {!booking && view.hasLoaded('bookings') && (
        <UnavailableState
          icon="trash-outline"
          title="This booking was deleted"
          message="It’s no longer part of the trip."
          actionTitle="Go back"
          onAction={() => navigation.goBack()}
        />
      )}
      {!view.hasLoaded('bookings') && (
        <LoadingState subject="this booking" error={view.getLoadError('bookings')} />
      )}
    </Screen>
  );
}
