import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationContent, Notifier } from '../ports/notifier';

const CHANNEL_ID = 'budget';
/** Scheduling under an existing identifier replaces that notification, so there is never a second reminder. */
const REMINDER_ID = 'daily-reminder';

/** Android 13 shows the permission prompt only after a channel exists. A repeated call renames the channel. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** On Android 13, `granted` ignores the app's notification switch in the system settings; `status` does not. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function scheduleNotification(
  { title, body, channelName }: NotificationContent,
  request: Omit<Notifications.NotificationRequestInput, 'content'>
): Promise<void> {
  await createChannel(channelName);
  await Notifications.scheduleNotificationAsync({ ...request, content: { title, body, sound: true } });
}

function subscribeToReminderTaps(listener: () => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.notification.request.identifier !== REMINDER_ID) return;
    // The module keeps the last response, and would report it again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // With false, Android shows no banner either.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const reminderMutex = new Mutex();

  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),
    async requestPermission(channelName) {
      await createChannel(channelName);
      return isGranted(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
    },
    scheduleReminder: (time, content) =>
      reminderMutex.runExclusive(() =>
        scheduleNotification(content, {
          identifier: REMINDER_ID,
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DAILY,
            hour: Number(time.slice(0, 2)),
            minute: Number(time.slice(3)),
            channelId: CHANNEL_ID,
          },
        })
      ),
    cancelReminder: () => reminderMutex.runExclusive(() => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)),
    showAlert: (content) => scheduleNotification(content, { trigger: { channelId: CHANNEL_ID } }),
    subscribeToReminderTaps,
  };
}
