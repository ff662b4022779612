import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { formatCount } from '../../../functions/domain/text.js';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBookingForm } from '../../hooks/useBookingForm.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useOpenTrip } from '../../hooks/useOpenTrip.js';
import { useActions } from '../../hooks/useUser.js';
import { Button } from '../base/Button.js';
import { BookingForm } from '../bookingForm/BookingForm.js';
import { PhotoPreview } from './PhotoPreview.js';

/** Stays mounted while another leg is shown, so that it keeps what the user typed. */
function LegForm({ leg, earlierLegs, isShown, ...formProps }) {
  const form = useBookingForm({ booking: leg, unsavedBookings: earlierLegs });
  return isShown && <BookingForm form={form} title="Review" {...formProps} />;
}

/** Shows the form of each of `legs` in turn, then saves the confirmed ones together. */
export function TicketReview({ photo, legs }) {
  const navigation = useNavigation();
  const { trip } = useOpenTrip();
  const { saveImportedBookings } = useActions();
  const { showSnackbar } = useFeedback();
  const allowExit = useDiscardGuard(true);
  // One entry for each leg before the shown one: its confirmed booking, or null if it was left out.
  const [decisions, setDecisions] = useState([]);
  const confirmedLegs = useMemo(() => decisions.filter(Boolean), [decisions]);
  const legIndex = decisions.length;
  const isLastLeg = legIndex === legs.length - 1;

  async function recordDecision(content) {
    const nextDecisions = [
      ...decisions,
      content && { ...content, barcodes: legs[legIndex].barcodes },
    ];
    if (!isLastLeg) {
      setDecisions(nextDecisions);
      return;
    }
    const { bookingIds, notice } = await saveImportedBookings(
      trip.id,
      nextDecisions.filter(Boolean),
    );
    allowExit();
    navigation.goBack();
    showSnackbar(notice ?? `${formatCount(bookingIds.length, 'booking')} saved`);
  }

  const [skipLeg, isSkipping] = useAsyncAction(() => recordDecision(null));
  const skipButton = (!isLastLeg || confirmedLegs.length > 0) && (
    <Button
      variant="dangerText"
      title="Leave this one out"
      isLoading={isSkipping}
      onPress={skipLeg}
    />
  );
  const saveTitle = confirmedLegs.length
    ? `Save ${confirmedLegs.length + 1} bookings`
    : 'Save booking';

  return legs.map((leg, index) => (
    <LegForm
      key={index}
      leg={leg}
      earlierLegs={confirmedLegs}
      isShown={index === legIndex}
      subtitle={legs.length > 1 ? `${index + 1} of ${legs.length} on this ticket` : trip.name}
      submitTitle={isLastLeg ? saveTitle : 'Next'}
      secondaryAction={skipButton}
      onSubmit={recordDecision}
      onBack={index > 0 ? () => setDecisions(decisions.slice(0, -1)) : undefined}
    >
      <PhotoPreview photo={photo} />
    </LegForm>
  ));
}
