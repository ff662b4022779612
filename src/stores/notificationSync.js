import { listReminders } from '../../functions/domain/reminders.js';
import {
  clearNotifications,
  notifyNewAlerts,
  scheduleReminders,
} from '../services/localNotifications.js';

// Collects a burst of store updates, as when every trip loads at sign-in, into one pass.
const SYNC_DELAY_MS = 250;

const HAS_PROMPTED = 'hasPromptedForNotifications';

function logSyncError(error) {
  console.warn(`Cannot update notifications: ${error.message}`);
}

/**
 * Raises the user's new alerts and keeps their reminders scheduled while the app is open, and
 * removes both when their session ends. Stopping it leaves the reminders in place.
 */
export function createNotificationSync({ user, session, device, notifications }) {
  let syncTimer = null;
  let isRunning = false;

  function syncNotifications() {
    syncTimer = null;
    const now = new Date(device.getDeviceTime()).toISOString();
    const { alerts, profile } = user.account.getState();
    const reminders = listReminders({
      trips: Object.values(user.tripViews.getState().viewsById),
      userId: user.userId,
      toggles: profile?.notifications,
      now,
    });
    if (alerts)
      notifyNewAlerts({ cache: user.cache, notifications, alerts, now }).catch(logSyncError);
    scheduleReminders({ notifications, reminders, now }).catch(logSyncError);
  }

  function requestSync() {
    if (isRunning) syncTimer ??= setTimeout(syncNotifications, SYNC_DELAY_MS);
  }

  function stopSync() {
    isRunning = false;
    clearTimeout(syncTimer);
    syncTimer = null;
  }

  function handleSessionChange(state) {
    if (state.user === user || !isRunning) return;
    stopSync();
    clearNotifications(notifications).catch(logSyncError);
  }

  return {
    /** Returns the function that stops it. */
    start() {
      isRunning = true;
      const unsubscribers = [
        user.account.subscribe(requestSync),
        user.tripViews.subscribe(requestSync),
        // Permission may have been granted in the system's settings.
        device.subscribeToForeground(requestSync),
        session.subscribe(handleSessionChange),
      ];
      requestSync();
      return () => {
        stopSync();
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },

    /** Android lets an app ask twice; a second request is left to the Settings screen. */
    async requestPermissionOnce() {
      if (await user.cache.read(HAS_PROMPTED)) return;
      await user.cache.write(HAS_PROMPTED, true);
      await notifications.register().catch(logSyncError);
      requestSync();
    },
  };
}
