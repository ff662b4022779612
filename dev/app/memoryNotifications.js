/**
 * The notifications adapter in memory, for the browser preview and for tests. `isPromptAccepted` is
 * the answer to the permission prompt. `shown`, `scheduledById` and `tapNotification` stand for the
 * operating system's side.
 */
export function createMemoryNotifications({
  permission = 'undetermined',
  isPromptAccepted = true,
} = {}) {
  let tapListener = null;
  let pendingTap = null;

  const notifications = {
    permission,
    shown: [],
    scheduledById: new Map(),
    isBackgroundCheckActive: false,

    /** A tap with no listener waits for one, as the tap that launches the app does. */
    tapNotification({ data }) {
      if (tapListener) tapListener(data);
      else pendingTap = data;
    },

    getPermission: async () => notifications.permission,
    async register() {
      if (notifications.permission === 'undetermined')
        notifications.permission = isPromptAccepted ? 'granted' : 'denied';
      return notifications.permission === 'granted';
    },

    showNotification: async (notification) => notifications.shown.push(notification),
    listScheduled: async () => [...notifications.scheduledById.values()],
    scheduleNotification: async (notification) =>
      notifications.scheduledById.set(notification.id, notification),
    cancelScheduled: async (id) => notifications.scheduledById.delete(id),

    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (pendingTap) onTap(pendingTap);
      pendingTap = null;
      return () => {
        tapListener = null;
      };
    },

    async startBackgroundCheck() {
      notifications.isBackgroundCheckActive = true;
    },

    async clearAll() {
      notifications.shown = [];
      notifications.scheduledById.clear();
      notifications.isBackgroundCheckActive = false;
    },
  };
  return notifications;
}
