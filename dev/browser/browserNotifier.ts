import type { Notifier } from '../../src/ports/notifier';

/** While localStorage holds this key, the preview behaves as a phone on which notifications are denied. */
export const NOTIFICATION_DENIAL_KEY = 'qirsh.preview.denyNotifications';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(NOTIFICATION_DENIAL_KEY) === null;
}

/** A browser cannot schedule notifications, so the preview logs what a phone would show. */
export function createBrowserNotifier(): Notifier {
  return {
    hasPermission,
    requestPermission: hasPermission,
    scheduleReminder: async (time, { title, body }) => console.info(`Reminder at ${time}: ${title} | ${body}`),
    cancelReminder: async () => undefined,
    showAlert: async ({ title, body }) => console.info(`Alert: ${title} | ${body}`),
    subscribeToReminderTaps: () => () => undefined,
  };
}
