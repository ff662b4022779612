import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useUser } from '../../hooks/useUser.js';

const LOST_TRIP_TEXT = 'You no longer have this trip';

function isTripLost({ viewsById, isListComplete }, tripId) {
  return isListComplete && !viewsById[tripId];
}

/** Says that an alert's trip or booking is gone. Null if it exists or may still load. */
export function describeMissingTarget(tripViews, { tripId, bookingId }) {
  if (isTripLost(tripViews, tripId)) return LOST_TRIP_TEXT;
  const view = tripViews.viewsById[tripId];
  const isDeleted =
    view?.hasLoaded('bookings') && !view.bookings.some(({ id }) => id === bookingId);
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
    // A booking may be missing only from the cache, so its own screen says whether it is gone.
    if (isTripLost(tripViews.getState(), tripId)) showSnackbar(LOST_TRIP_TEXT);
    else navigation.navigate('Booking', { tripId, bookingId });
  });
}
