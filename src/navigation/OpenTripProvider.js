import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen } from '../components/app/Screen.js';
import { OpenTripContext } from '../hooks/useOpenTrip.js';
import { useActions, useTripViews } from '../hooks/useUser.js';

/** Provides a trip's view to a screen, and returns to Trips if the user no longer has that trip. */
export function OpenTripProvider({ tripId, children }) {
  const navigation = useNavigation();
  const { openTrip } = useActions();
  const view = useTripViews(({ viewsById }) => viewsById[tripId]);
  const isLost = useTripViews(
    ({ viewsById, isListComplete }) => isListComplete && !viewsById[tripId],
  );

  useEffect(() => openTrip(tripId), [openTrip, tripId]);

  useEffect(() => {
    if (isLost) navigation.reset({ routes: [navigation.getState().routes[0]] });
  }, [navigation, isLost]);

  if (view) return <OpenTripContext value={view}>{children}</OpenTripContext>;
  return (
    <Screen title="Trip">
      <LoadingState subject="this trip" />
    </Screen>
  );
}
