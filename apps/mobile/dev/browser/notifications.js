import { snackbar } from '../standIns/snackbar';

const POLL_INTERVAL_MS = 1000;

/** Shows a due notification as a snackbar while the preview is open. */
export const notifications = {
  permission: 'granted',
  scheduledByGroup: {},

  getPermission: async () => notifications.permission,
  requestPermission: async () => notifications.permission,

  async replaceScheduled(group, items) {
    notifications.scheduledByGroup[group] = notifications.permission === 'granted' ? items : [];
  },

  async cancelAll() {
    notifications.scheduledByGroup = {};
  },

  subscribeToTaps(listener) {
    let lastPollTime = Date.now();
    const timer = setInterval(() => {
      const now = Date.now();
      const dueItem = Object.values(notifications.scheduledByGroup)
        .flat()
        .find(({ date }) => date > lastPollTime && date <= now);
      lastPollTime = now;
      if (!dueItem) return;
      snackbar.show({
        text: `${dueItem.title}: ${dueItem.body}`,
        action: { label: 'Open', onPress: () => listener(dueItem.target) },
      });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
