import type { Notifier } from '../../src/ports/notifier';

/** A browser cannot schedule notifications, so the preview grants permission and logs what a phone would show. */
export function createBrowserNotifier(): Notifier {
  return {
    hasPermission: async () => true,
    requestPermission: async () => true,
    scheduleReminder: async (time, { title, body }) => console.info(`Reminder at ${time}: ${title} | ${body}`),
    cancelReminder: async () => undefined,
    showAlert: async ({ title, body }) => console.info(`Alert: ${title} | ${body}`),
    subscribeToReminderTaps: () => () => undefined,
  };
}
