import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { runBackgroundCheck } from '../services/backgroundCheck.js';

const BACKGROUND_TASK_NAME = 'check-alerts';
const CHANNEL_ID = 'travel';

// The shortest interval that Android allows. Both systems treat it as a lower bound.
const BACKGROUND_INTERVAL_MINUTES = 15;

/** Has no effect on iOS, or if the channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Flight alerts and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports the status "denied" before it has ever asked, so `canAskAgain` decides. */
function toPermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function submitNotification({ id, title, body, data }, trigger) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: 'default' },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

const notifications = {
  /** Resolves to "granted", "denied" or "undetermined". */
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  /** The app's half of `PushSender`: asks for permission and resolves to whether it is granted. */
  async register() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync()) === 'granted';
  },

  /** Raises `{ id, title, body, data }` now. */
  showNotification: (notification) => submitNotification(notification),

  /** Raises a notification at the instant `fireAt`, replacing a pending one with the same `id`. */
  scheduleNotification: ({ fireAt, data, ...content }) =>
    submitNotification(
      // iOS reports a date trigger back as an interval, so `data` carries the instant.
      { ...content, data: { ...data, fireAt } },
      { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(fireAt) },
    ),

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body, data } }) => ({
      id: identifier,
      title,
      body,
      fireAt: data?.fireAt,
    }));
  },

  cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Calls `onTap` with the `data` of each tapped notification, also one that launched the app. */
  subscribeToTaps(onTap) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  startBackgroundCheck: () =>
    registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES }),

  /** Removes pending and delivered notifications, and stops the background check. */
  clearAll: () =>
    Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      unregisterTaskAsync(BACKGROUND_TASK_NAME),
    ]),
};

/** Call it while the entry module loads: the system starts the background task without React. */
export function createNotifications({ firebase, device }) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  defineTask(BACKGROUND_TASK_NAME, async () => {
    try {
      await runBackgroundCheck({ firebase, device, notifications });
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task ${BACKGROUND_TASK_NAME} failed: ${error.message}`);
      return BackgroundTaskResult.Failed;
    }
  });

  return notifications;
}
