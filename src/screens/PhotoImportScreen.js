import { useState } from 'react';
import { Screen } from '../components/app/Screen.js';
import { PhotoSourceChooser } from '../components/photoImport/PhotoSourceChooser.js';
import { TicketReading } from '../components/photoImport/TicketReading.js';
import { TicketReview } from '../components/photoImport/TicketReview.js';
import { useIsOffline } from '../hooks/useApp.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { getErrorMessage } from '../utils/errorMessages.js';

// Refusals that name a limit. After any other failure the ticket counts as unreadable.
const LIMIT_ERROR_CODES = ['image-too-large', 'image-unsupported', 'too-many-photos'];

export function PhotoImportScreen({ navigation }) {
  const { trip } = useOpenTrip();
  const isOffline = useIsOffline();
  const [{ photo, legs, error }, setStep] = useState({});

  function handleFailure(failure) {
    if (isOffline || LIMIT_ERROR_CODES.includes(failure.code)) setStep({ error: failure });
    else navigation.replace('BookingForm', { tripId: trip.id, hasUnreadableTicket: true });
  }

  if (legs) return <TicketReview photo={photo} legs={legs} />;
  return (
    <Screen title="Photo import" subtitle={trip.name}>
      {photo ? (
        <TicketReading
          photo={photo}
          onRead={(bookings) => setStep({ photo, legs: bookings })}
          onFailure={handleFailure}
          onCancel={() => setStep({})}
        />
      ) : (
        <PhotoSourceChooser
          errorMessage={error && getErrorMessage(error)}
          onPicked={(pickedPhoto) => setStep({ photo: pickedPhoto })}
        />
      )}
    </Screen>
  );
}
