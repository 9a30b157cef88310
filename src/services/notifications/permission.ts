import { getTranslator } from '../../locales/i18n';
import type { Session } from '../session';

export function requestNotificationPermission({ dependencies, settingsStore }: Session): Promise<boolean> {
  const t = getTranslator(settingsStore.getState().language);
  return dependencies.notifier.requestPermission(t('notifications.channelName'));
}
