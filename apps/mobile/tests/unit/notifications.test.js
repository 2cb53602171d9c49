import * as Notifications from 'expo-notifications';
import { notifications } from '../../src/services/notifications';

const mockRequests = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockRequests.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const TARGET = { screen: 'HabitDetail', params: { habitId: 'habit-1' } };
const DATE = new Date('2027-03-10T18:00:00Z');
const RESPONSE = { notification: { request: { content: { data: { target: TARGET } } } } };

function scheduleTitles(group, titles) {
  const items = titles.map((title) => ({ title, body: 'Body', date: DATE, target: TARGET }));
  return notifications.replaceScheduled(group, items);
}

function listScheduledTitles() {
  return [...mockRequests.values()].map(({ content }) => content.title);
}

function denyPermission({ canAskAgain }) {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});

describe('permission', () => {
  test('is undetermined while Android can still show its prompt', async () => {
    denyPermission({ canAskAgain: true });

    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test('is denied once no prompt can show', async () => {
    denyPermission({ canAskAgain: false });

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('is requested after the Android channel exists', async () => {
    await notifications.requestPermission();

    const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(requestOrder);
  });
});

describe('scheduling', () => {
  test('uses a date trigger on the reminders channel', async () => {
    await scheduleTitles('habits', ['Read']);

    expect([...mockRequests.values()]).toMatchObject([
      {
        content: { title: 'Read', data: { target: TARGET } },
        trigger: { type: 'date', date: DATE, channelId: 'reminders' },
      },
    ]);
  });

  test('replaces only the notifications of the group', async () => {
    await scheduleTitles('journal', ['Write']);
    await scheduleTitles('habits', ['Read']);

    await scheduleTitles('habits', ['Train']);

    expect(listScheduledTitles()).toEqual(['Write', 'Train']);
  });

  test('does not schedule an unchanged notification again', async () => {
    await scheduleTitles('habits', ['Read']);

    await scheduleTitles('habits', ['Read']);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps only the last of two overlapping replacements', async () => {
    await Promise.all([scheduleTitles('habits', ['Read']), scheduleTitles('habits', ['Train'])]);

    expect(listScheduledTitles()).toEqual(['Train']);
  });

  test('only cancels without permission', async () => {
    await scheduleTitles('habits', ['Read']);
    denyPermission({ canAskAgain: false });

    await scheduleTitles('habits', ['Train']);

    expect(listScheduledTitles()).toEqual([]);
  });

  test('recovers after a failed replacement', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await Promise.allSettled([scheduleTitles('habits', ['Read'])]);

    await scheduleTitles('habits', ['Read']);

    expect(listScheduledTitles()).toEqual(['Read']);
  });

  test('cancelAll also removes a replacement that is in progress', async () => {
    await Promise.all([scheduleTitles('habits', ['Read']), notifications.cancelAll()]);

    expect(listScheduledTitles()).toEqual([]);
  });
});

describe('taps', () => {
  test('reports the tap that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });
});
