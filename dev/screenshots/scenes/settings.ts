import { readFile } from 'node:fs/promises';

import { createAmount } from '../../../domain/money';
import { addCategory } from '../../../src/services/categories/editCategories';
import { NOTIFICATION_DENIAL_KEY } from '../../browser/browserNotifier';
import { seedDemoData } from '../../demo/demoData';
import { createFaultScenes } from '../faultScenes';
import { pressButton } from '../pressButton';
import type { Scene, SceneContext } from '../scene';

const LONG_CATEGORY_NAMES = { en: 'Wednesday swimming memberships', ar: 'اشتراكات نادي السباحة للأطفال' };

/** A row's accessible name is its title followed by its value. Screens below the top one stay in the page, hidden. */
async function openSettingsRow(context: SceneContext, title: string): Promise<void> {
  await pressButton(context, context.t('home.settings'));
  await pressButton(context, title);
}

async function pickFile(context: SceneContext, buffer: Buffer): Promise<void> {
  const fileChooser = context.page.waitForEvent('filechooser');
  await pressButton(context, context.t('data.restore'));
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

const mainScene: Scene = {
  name: 'settings-main',
  async seed(session) {
    await seedDemoData(session);
    await session.settingsStore.update({ dailyReminder: true, overspendAlert: true });
  },
  async run(context) {
    const { page, t, capture } = context;
    await pressButton(context, t('home.settings'));
    await capture('settings-main');
    await pressButton(context, t('settings.appLanguage'));
    await capture('settings-language');
    await pressButton(context, t('common.close'));
    await pressButton(context, t('common.currency'));
    await page.getByRole('radio', { name: 'KWD' }).click();
    await page.getByRole('button', { name: t('settings.currencyChange.confirm') }).waitFor();
    await capture('settings-currency-warning');
    await pressButton(context, t('common.cancel'));
    await pressButton(context, t('settings.spendableIncome'));
    await capture('settings-budget');
  },
};

const accountScene: Scene = {
  name: 'settings-account',
  async seed(session) {
    const { budget } = session.settingsStore.getState();
    await session.settingsStore.update({
      currency: 'LBP',
      budget: { ...budget, mode: 'savingsGoal', savingsGoalMonthly: createAmount(125_000_000) },
    });
  },
  async run(context) {
    const { page, t, capture, openTab } = context;
    await page.evaluate((key) => localStorage.setItem(key, 'true'), NOTIFICATION_DENIAL_KEY);
    await page.route('**/parseMessage', (route) => route.fulfill({ body: 'Not JSON' }));
    await openTab('Chat');
    await page.getByTestId('chat-composer').fill('coffee 4');
    await page.getByTestId('chat-send').click();
    await openTab('Home');
    await pressButton(context, t('home.settings'));
    await capture('settings-large-amount');
    await pressButton(context, t('settings.budgetRow.savingsGoal'));
    await page.getByLabel(t('budget.fields.monthlyIncome'), { exact: true }).fill('90000000');
    await pressButton(context, t('common.save'));
    await page.getByLabel(t('budget.fields.spendablePct'), { exact: true }).scrollIntoViewIfNeeded();
    await capture('settings-budget-error');
    await pressButton(context, t('common.back'));
    await pressButton(context, t('common.discard'));
    await page.getByRole('switch', { name: t('settings.dailyReminder') }).click();
    await page.getByRole('button', { name: t('settings.deleteAccount.title') }).scrollIntoViewIfNeeded();
    await capture('settings-notifications-denied');
    await pressButton(context, t('settings.signOut.label'));
    await capture('settings-sign-out');
    await pressButton(context, t('common.cancel'));

    await pressButton(context, t('settings.deleteAccount.title'));
    await capture('settings-delete-account');
    await pressButton(context, t('settings.deleteAccount.submit'));
    await capture('settings-delete-account-error');
    await page.getByLabel(t('settings.deleteAccount.password'), { exact: true }).fill('any password');
    await pressButton(context, t('settings.deleteAccount.submit'));
    await capture('settings-delete-account-confirm');
  },
};

const categoriesScene: Scene = {
  name: 'settings-categories',
  async seed(session, language) {
    await seedDemoData(session);
    const fields = { name: LONG_CATEGORY_NAMES[language], kind: 'expense', icon: 'barbell', color: '#4560E6' } as const;
    await session.database.write((executor) => addCategory(session, executor, fields));
  },
  async run(context) {
    const { page, t, capture } = context;
    await openSettingsRow(context, t('settings.categories.title'));
    await capture('settings-categories');
    await pressButton(context, t('settings.categories.add'));
    await capture('settings-category-new');
    await page.getByLabel(t('settings.categories.name'), { exact: true }).fill(t('common.categories.fun'));
    await pressButton(context, t('common.save'));
    await capture('settings-category-duplicate', { keyboard: true });
    await pressButton(context, t('common.close'));
    await pressButton(context, t('common.discard'));
    await pressButton(context, t('common.categories.dining'));
    await capture('settings-category-edit');
    await pressButton(context, t('settings.categories.remove'));
    await page.getByRole('button', { name: t('common.cancel') }).waitFor();
    await capture('settings-category-remove');
  },
};

const backupScene: Scene = {
  name: 'settings-backup',
  seed: seedDemoData,
  async run(context) {
    const { page, t, capture } = context;
    await openSettingsRow(context, t('data.title'));
    await capture('settings-backup');
    const download = page.waitForEvent('download');
    await pressButton(context, t('data.backUp'));
    const backupFile = await readFile(await (await download).path());

    await pickFile(context, backupFile.subarray(0, 2000));
    await capture('settings-backup-truncated', { scrollTarget: page.getByText(t('data.errors.truncated')) });
    await pickFile(context, backupFile);
    await capture('settings-backup-preview');
    await pressButton(context, t('data.preview.confirm'));
    await page.getByText(t('data.restored')).waitFor();
    await capture('settings-backup-restored', { toast: true });
  },
};

export const settingsScenes: Scene[] = [
  mainScene,
  accountScene,
  categoriesScene,
  backupScene,
  ...createFaultScenes('settings-categories', (context) =>
    openSettingsRow(context, context.t('settings.categories.title'))
  ),
  ...createFaultScenes('settings-backup', (context) => openSettingsRow(context, context.t('data.title'))),
];
