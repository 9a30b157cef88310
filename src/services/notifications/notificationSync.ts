import { Mutex } from 'async-mutex';

import type { Session } from '../session';
import { checkOverspend } from './overspendAlert';
import { syncReminder } from './reminder';

/**
 * Keeps the reminder scheduled, and checks for an overspend after every commit and every change to the budget.
 * Returns the function that stops it.
 */
export function startNotificationSync(session: Session): () => void {
  const mutex = new Mutex();

  /** A failure is not the user's to handle: the next change or return to the foreground runs the task again. */
  function enqueueTask(task: (session: Session) => Promise<void>): void {
    mutex.runExclusive(() => task(session)).catch(() => undefined);
  }

  const unsubscribeFunctions = [
    session.database.subscribe(() => enqueueTask(checkOverspend)),
    session.settingsStore.subscribe((settings, previous) => {
      enqueueTask(syncReminder);
      if (settings.budget !== previous.budget || settings.currency !== previous.currency) enqueueTask(checkOverspend);
    }),
    session.dependencies.isForeground.subscribe((isForeground) => {
      if (isForeground) enqueueTask(syncReminder);
    }),
  ];
  enqueueTask(syncReminder);

  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
