import { getTranslator } from '../../locales/i18n';
import type { Session } from '../session';

/** Makes the scheduled reminder match the settings. A closed session schedules nothing. */
export async function syncReminder({ dependencies, settingsStore, signal }: Session): Promise<void> {
  if (signal.aborted) return;
  const { dailyReminder, reminderTime, language } = settingsStore.getState();
  if (!dailyReminder) return dependencies.notifier.cancelReminder();

  const t = getTranslator(language);
  await dependencies.notifier.scheduleReminder(reminderTime, {
    title: t('notifications.reminder.title'),
    body: t('notifications.reminder.body'),
    channelName: t('notifications.channelName'),
  });
}
