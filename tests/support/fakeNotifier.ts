import type { NotificationContent, Notifier } from '../../src/ports/notifier';

/** Set `isAllowed` to false to deny permission. `reminder` and `alerts` hold what a phone would show. */
export function createFakeNotifier() {
  const tapListeners = new Set<() => void>();
  let hasUnreportedTap = false;

  const notifier = {
    isAllowed: true,
    reminder: null as (NotificationContent & { time: string }) | null,
    alerts: [] as NotificationContent[],
    tapReminder() {
      hasUnreportedTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
    hasPermission: async (): Promise<boolean> => notifier.isAllowed,
    requestPermission: async (): Promise<boolean> => notifier.isAllowed,
    async scheduleReminder(time: string, content: NotificationContent) {
      notifier.reminder = { time, ...content };
    },
    async cancelReminder() {
      notifier.reminder = null;
    },
    async showAlert(content: NotificationContent) {
      notifier.alerts.push(content);
    },
    subscribeToReminderTaps(listener: () => void) {
      tapListeners.add(listener);
      if (hasUnreportedTap) notifier.tapReminder();
      return () => tapListeners.delete(listener);
    },
  };
  return notifier satisfies Notifier;
}
