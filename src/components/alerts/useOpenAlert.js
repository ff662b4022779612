import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useUser } from '../../hooks/useUser.js';

/** Says that an alert's trip or booking is gone. Null if it exists or may still load. */
export function describeMissingTarget({ viewsById, isListComplete }, { tripId, bookingId }) {
  const view = viewsById[tripId];
  if (!view) return isListComplete ? 'You no longer have this trip' : null;
  const isDeleted = view.hasLoaded('bookings') && !view.bookings.some(({ id }) => id === bookingId);
  return isDeleted ? 'This booking was deleted' : null;
}

/** Returns `openAlert({ tripId, bookingId, alertId })`. With `alertId`, it also marks it read. */
export function useOpenAlert() {
  const navigation = useNavigation();
  const { showSnackbar } = useFeedback();
  const { actions, tripViews } = useUser();
  const [markAlertRead] = useAsyncAction(actions.markAlertRead);

  return useLatestCallback(({ tripId, bookingId, alertId }) => {
    if (alertId) markAlertRead(alertId);
    if (!tripId || !bookingId) return;
    const missingText = describeMissingTarget(tripViews.getState(), { tripId, bookingId });
    if (missingText) showSnackbar(missingText);
    else navigation.navigate('Booking', { tripId, bookingId });
  });
}
