import type { ActiveBudgetStatus } from '../../../domain/budget';
import type { Amount } from '../../../domain/money';
import type { Settings } from '../../../domain/settings';
import { formatAmount } from '../../locales/formatAmount';
import { getTranslator } from '../../locales/i18n';
import type { NotificationContent } from '../../ports/notifier';
import { getUserStorageKey } from '../../store/storageKeys';
import { loadBudgetStatus } from '../budgetStatus';
import { getToday, type Session } from '../session';

function createAlertContent(status: ActiveBudgetStatus, { language, currency }: Settings): NotificationContent {
  const t = getTranslator(language);
  const level = status.level === 'overBudget' ? 'overBudget' : 'stopSpending';
  const remainingAmount: Amount = level === 'overBudget' ? status.remainingMonth : status.remainingToday;
  return {
    title: t(`notifications.${level}.title`),
    body: t(`notifications.${level}.body`, { amount: formatAmount(-remainingAmount, { language, currency }) }),
    channelName: t('notifications.channelName'),
  };
}

/** Shows the alert when today is overspent and has had no alert. Calls must not overlap. */
export async function checkOverspend(session: Session): Promise<void> {
  const { notifier, storage } = session.dependencies;
  const settings = session.settingsStore.getState();
  if (!settings.overspendAlert) return;

  const today = getToday(session);
  const alertDateKey = getUserStorageKey(session.user.uid, 'overspendAlertDate');
  if ((await storage.getItem(alertDateKey)) === today) return;

  const status = await session.database.read((executor) => loadBudgetStatus(executor, settings, today));
  if (status.kind !== 'active' || status.remainingToday >= 0) return;
  if (!(await notifier.hasPermission()) || session.signal.aborted) return;

  // The date is stored first, so that a failure or a stop between the two steps cannot lead to a second alert.
  await storage.setItem(alertDateKey, today);
  await notifier.showAlert(createAlertContent(status, settings));
}
