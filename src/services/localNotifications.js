// Shared by the open app and the background task. Both run in one JavaScript runtime, so running
// these functions one at a time keeps them from raising the same alert twice.
import { diffReminders } from '../../functions/domain/reminders.js';
import { getMinutesBetween } from '../../functions/domain/time.js';

const SEEN_ALERT_IDS = 'seenAlertIds';

// Longer than the list of alerts, so that no id is forgotten while its alert is still listed.
const MAX_SEEN_ID_COUNT = 300;

const MAX_ALERT_AGE_MINUTES = 24 * 60;

let lastOperation = Promise.resolve();

function runSerially(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function toNotification({ id, title, body, tripId, bookingId }) {
  return { id, title, body, data: { alertId: id, tripId, bookingId } };
}

/**
 * Raises one notification for each recent unread alert that `cache` has not seen. The first list
 * after sign-in is the backlog and raises none.
 */
export function notifyNewAlerts({ cache, notifications, alerts, now }) {
  return runSerially(async () => {
    const seenIds = await cache.read(SEEN_ALERT_IDS);
    const newAlerts = alerts
      .filter(({ id }) => !seenIds?.includes(id))
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    if (seenIds && newAlerts.length === 0) return;
    const allIds = [...(seenIds ?? []), ...newAlerts.map(({ id }) => id)];
    await cache.write(SEEN_ALERT_IDS, allIds.slice(-MAX_SEEN_ID_COUNT));
    if (!seenIds || (await notifications.getPermission()) !== 'granted') return;
    for (const alert of newAlerts) {
      if (!alert.readAt && getMinutesBetween(alert.createdAt, now) <= MAX_ALERT_AGE_MINUTES)
        await notifications.showNotification(toNotification(alert));
    }
  });
}

/** Makes `reminders` the pending notifications, touching only those that differ. */
export function scheduleReminders({ notifications, reminders, now }) {
  return runSerially(async () => {
    const isGranted = (await notifications.getPermission()) === 'granted';
    const { obsoleteIds, changedReminders } = diffReminders(
      await notifications.listScheduled(),
      isGranted ? reminders : [],
      now,
    );
    for (const id of obsoleteIds) await notifications.cancelScheduled(id);
    for (const reminder of changedReminders) await notifications.scheduleNotification(reminder);
    if (isGranted) await notifications.startBackgroundCheck();
  });
}

export function clearNotifications(notifications) {
  return runSerially(() => notifications.clearAll());
}
