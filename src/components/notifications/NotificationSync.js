import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { listUpcomingLegs } from '../../../functions/domain/reminders.js';
import { useAdapters, useStores } from '../../hooks/useApp.js';
import { useUser } from '../../hooks/useUser.js';
import { createNotificationSync } from '../../stores/notificationSync.js';
import { useOpenAlert } from '../alerts/useOpenAlert.js';

/**
 * Asks for permission where its use is plain: on the timeline of a trip with a flight or train
 * still to come. So it never covers the first screen, a form or the emergency numbers.
 */
function usePermissionPrompt(requestPermissionOnce) {
  const navigation = useNavigation();
  const { device } = useAdapters();
  const { tripViews } = useUser();

  useEffect(() => {
    function promptIfRelevant() {
      if (navigation.getCurrentRoute()?.name !== 'Timeline') return;
      const { tripId } = navigation.getRootState().routes.at(-1).params;
      const view = tripViews.getState().viewsById[tripId];
      const now = new Date(device.getDeviceTime()).toISOString();
      if (!view || listUpcomingLegs(view, now).length === 0) return;
      stopWatching();
      requestPermissionOnce();
    }
    const unsubscribers = [
      navigation.addListener('state', promptIfRelevant),
      tripViews.subscribe(promptIfRelevant),
    ];
    const stopWatching = () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    return stopWatching;
  }, [navigation, device, tripViews, requestPermissionOnce]);
}

/** Connects the signed-in user's stores to the phone's notifications. Mount it beside the stack. */
export function NotificationSync() {
  const { device, notifications } = useAdapters();
  const { session } = useStores();
  const user = useUser();
  const openAlert = useOpenAlert();
  const sync = useMemo(
    () => createNotificationSync({ user, session, device, notifications }),
    [user, session, device, notifications],
  );

  useEffect(() => sync.start(), [sync]);
  useEffect(() => notifications.subscribeToTaps(openAlert), [notifications, openAlert]);
  usePermissionPrompt(sync.requestPermissionOnce);
  return null;
}
