import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { needsReview } from '../../../functions/domain/importPlan.js';
import { hasUnknownTimeZone } from '../../../functions/domain/rezoning.js';
import { useFeedback } from '../../hooks/useApp.js';
import { useBookingForm } from '../../hooks/useBookingForm.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useOpenTrip } from '../../hooks/useOpenTrip.js';
import { useActions } from '../../hooks/useUser.js';
import { colors } from '../../styles/tokens.js';
import { toFormValues } from '../../utils/bookingForm/formValues.js';
import { Banner } from '../base/Banner.js';
import { BookingForm } from './BookingForm.js';

function serializeContent(booking) {
  return JSON.stringify([toFormValues(booking), booking.startTz, booking.endTz]);
}

/** Edits or reviews `booking`. With `isDeleted` it is the last version seen, and saving adds it back. */
export function BookingEditor({ booking, isDeleted }) {
  const navigation = useNavigation();
  const { trip } = useOpenTrip();
  const { createBooking, updateBooking } = useActions();
  const { showSnackbar } = useFeedback();
  const [openedBooking] = useState(booking);
  const [isSaving, setIsSaving] = useState(false);
  const form = useBookingForm({ booking });
  const allowExit = useDiscardGuard(form.isDirty);

  const isReview = needsReview(openedBooking);
  const isChangedElsewhere =
    !isDeleted && !isSaving && serializeContent(booking) !== serializeContent(openedBooking);

  async function storeContent(content) {
    if (isDeleted) {
      await createBooking(trip.id, content);
      showSnackbar('Booking added back');
    } else if (form.isDirty || needsReview(booking) || hasUnknownTimeZone(booking)) {
      await updateBooking(booking, content);
      showSnackbar(isReview ? 'Booking confirmed' : 'Changes saved');
    }
  }

  async function saveBooking(content) {
    setIsSaving(true);
    try {
      await storeContent(content);
    } catch (error) {
      setIsSaving(false);
      throw error;
    }
    allowExit();
    if (isDeleted) navigation.popTo('Trip', { tripId: trip.id });
    else navigation.goBack();
  }

  const submitTitle = isReview ? 'Confirm booking' : 'Save changes';
  return (
    <BookingForm
      form={form}
      title={isReview ? 'Review' : 'Edit booking'}
      subtitle={trip.name}
      submitTitle={isDeleted ? 'Add it back' : submitTitle}
      onSubmit={saveBooking}
    >
      {isDeleted && (
        <Banner
          icon="trash"
          color={colors.danger}
          text="Someone just deleted this booking"
          detail="What you see here is still yours to add back."
        />
      )}
      {isChangedElsewhere && (
        <Banner
          icon="people"
          color={colors.info}
          text="This booking was just changed"
          detail="The form shows the new details, and keeps what you changed."
        />
      )}
      {isReview && !isDeleted && (
        <Banner
          icon="eye"
          text="We weren’t sure about everything"
          detail="Compare the marked fields with your confirmation."
        />
      )}
    </BookingForm>
  );
}
