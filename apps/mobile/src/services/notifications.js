import { difference, Mutex } from 'es-toolkit';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';
const scheduleMutex = new Mutex();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function runExclusively(operation) {
  await scheduleMutex.acquire();
  try {
    await operation();
  } finally {
    scheduleMutex.release();
  }
}

function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The identifier covers the whole content, so a changed notification is a different one. */
function buildRequest(group, { title, body, date, target }) {
  return {
    identifier: `${group}:${JSON.stringify([date, title, body, target])}`,
    content: { title, body, sound: true, data: { target } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  };
}

async function replaceGroup(group, items) {
  const requests = items.map((item) => buildRequest(group, item));
  const scheduledIds = (await Notifications.getAllScheduledNotificationsAsync())
    .map(({ identifier }) => identifier)
    .filter((identifier) => identifier.startsWith(`${group}:`));

  const obsoleteIds = difference(
    scheduledIds,
    requests.map(({ identifier }) => identifier),
  );
  await Promise.all(obsoleteIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)));

  const newRequests = requests.filter(({ identifier }) => !scheduledIds.includes(identifier));
  if (newRequests.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
  await createAndroidChannel();
  await Promise.all(newRequests.map((request) => Notifications.scheduleNotificationAsync(request)));
}

/** Android 13 reports `status` as 'denied' before its first prompt, so `canAskAgain` decides. */
function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifications = {
  /** Resolves to 'granted', 'undetermined' (a prompt can show) or 'denied' (only Settings helps). */
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  /** Resolves like getPermission. Android 13 shows its prompt only once a channel exists. */
  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  /**
   * Makes `items` the only pending notifications of `group`; without permission it only cancels. An
   * item is `{ title, body, date, target }`, and `target` is the `{ screen, params }` that a tap opens.
   */
  replaceScheduled: (group, items) => runExclusively(() => replaceGroup(group, items)),

  cancelAll: () =>
    runExclusively(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  /** Calls `listener(target)` for each tap, including the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data.target);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
