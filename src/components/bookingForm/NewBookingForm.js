import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useApp.js';
import { useBookingForm } from '../../hooks/useBookingForm.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useOpenTrip } from '../../hooks/useOpenTrip.js';
import { useActions } from '../../hooks/useUser.js';
import { bookingTypeStyles } from '../../styles/tokens.js';
import { createFormValues } from '../../utils/bookingForm/formValues.js';
import { Banner } from '../base/Banner.js';
import { BookingForm } from './BookingForm.js';

/** `hasUnreadableTicket` explains that the form replaces a photo import that failed. */
export function NewBookingForm({ type, initialDetails, hasUnreadableTicket }) {
  const navigation = useNavigation();
  const { trip } = useOpenTrip();
  const { createBooking } = useActions();
  const { showSnackbar } = useFeedback();
  const form = useBookingForm({ defaultValues: createFormValues(type, initialDetails) });
  const { type: selectedType } = form.completedValues;
  const allowExit = useDiscardGuard(Object.keys(form.dirtyFields).some((name) => name !== 'type'));
  const typeLabel = bookingTypeStyles[selectedType].label;

  async function saveBooking(content) {
    await createBooking(trip.id, content);
    allowExit();
    navigation.goBack();
    showSnackbar(`${typeLabel} added`);
  }

  return (
    <BookingForm
      form={form}
      title="New booking"
      subtitle={trip.name}
      submitTitle="Save booking"
      onSubmit={saveBooking}
    >
      {hasUnreadableTicket && (
        <Banner
          icon="camera"
          text="Couldn't read this ticket — enter it by hand"
          actionLabel="Retake"
          onPress={() => navigation.replace('PhotoImport', { tripId: trip.id })}
        />
      )}
    </BookingForm>
  );
}
