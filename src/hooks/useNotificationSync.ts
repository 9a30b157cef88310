import { useEffect } from 'react';

import { startNotificationSync } from '../services/notifications/notificationSync';
import { useSession } from './useSession';

/** Mount it once for each session. `onOpenChat` runs when the user taps the reminder, also on a cold start. */
export function useNotificationSync(onOpenChat: () => void): void {
  const session = useSession();
  useEffect(() => startNotificationSync(session), [session]);
  useEffect(() => session.dependencies.notifier.subscribeToReminderTaps(onOpenChat), [session, onOpenChat]);
}
