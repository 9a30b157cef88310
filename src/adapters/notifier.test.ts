import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Title', body: 'Body', channelName: 'Reminders' };

let scheduledRequests;

function createResponse(identifier) {
  return { notification: { request: { identifier } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  scheduledRequests = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.set(request.identifier ?? Symbol(), request)
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduledRequests.delete(id));
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

describe('createNotifier', () => {
  it('shows a banner while the app is in the foreground', async () => {
    createNotifier();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('keeps one daily reminder at 21:05 across restarts', async () => {
    await createNotifier().scheduleReminder('20:00', CONTENT);
    await createNotifier().scheduleReminder('21:05', CONTENT);
    await createNotifier().scheduleReminder('21:05', CONTENT);

    expect([...scheduledRequests.values()]).toMatchObject([
      { content: { title: 'Title', body: 'Body' }, trigger: { type: 'daily', hour: 21, minute: 5 } },
    ]);
  });

  it('cancels a reminder that is still being scheduled', async () => {
    const notifier = createNotifier();

    await Promise.all([notifier.scheduleReminder('20:00', CONTENT), notifier.cancelReminder()]);

    expect(scheduledRequests.size).toBe(0);
  });

  it('shows an alert at once, on the channel that it created', async () => {
    await createNotifier().showAlert(CONTENT);

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect([...scheduledRequests.values()].map(({ trigger }) => trigger)).toEqual([{ channelId }]);
  });

  it('creates the Android channel before it asks for permission', async () => {
    expect(await createNotifier().requestPermission('Reminders')).toBe(true);

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]
    );
  });

  it('creates no channel on iOS', async () => {
    Platform.OS = 'ios';

    await createNotifier().requestPermission('Reminders');

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it('has no permission when Android reports granted=true with status=denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });

    expect(await createNotifier().hasPermission()).toBe(false);
  });

  it('reports the tap that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('daily-reminder'));
    const listener = jest.fn();

    createNotifier().subscribeToReminderTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap on the reminder but not on an alert', () => {
    const listener = jest.fn();
    createNotifier().subscribeToReminderTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(createResponse('an-alert'));
    emitResponse(createResponse('daily-reminder'));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
