export interface NotificationContent {
  title: string;
  body: string;
  /** The name under which Android's settings list the app's notifications. */
  channelName: string;
}

/** Local notifications. No push server is involved. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt while the system still allows one, and returns whether permission is granted. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the daily reminder. `time` is HH:mm in the device's time zone. */
  scheduleReminder(time: string, content: NotificationContent): Promise<void>;
  /** Takes effect after every earlier `scheduleReminder` call. Resolves when no reminder is scheduled. */
  cancelReminder(): Promise<void>;
  showAlert(content: NotificationContent): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToReminderTaps(listener: () => void): () => void;
}
