import type { Scene } from '../scene';

export const onboardingScenes: Scene[] = [
  {
    name: 'onboarding',
    seed: (session) => session.settingsStore.update({ isOnboarded: false }),
    async run({ page, t, capture }) {
      const continueButton = page.getByRole('button', { name: t('common.continue') });
      await continueButton.waitFor();
      await capture('onboarding-language');

      await continueButton.click();
      await capture('onboarding-currency');
      await page.getByRole('button', { name: t('onboarding.currency.searchAll') }).click();
      await page.getByRole('searchbox').fill('dinar');
      await capture('onboarding-currency-search', { keyboard: true });
      await page.getByRole('searchbox').fill('zzz');
      await capture('onboarding-currency-no-match');
      await page.getByRole('button', { name: t('common.close') }).click();

      await continueButton.click();
      await capture('onboarding-auto');
      await page.getByRole('radio', { name: t('budget.modes.savingsGoal.title') }).click();
      await continueButton.click();
      await capture('onboarding-goal-error', { scrollTarget: page.getByRole('alert') });
      await page.getByRole('radio', { name: t('budget.modes.customCap.title') }).click();
      await page.getByRole('textbox', { name: t('budget.fields.dailyCap') }).fill('60');
      await capture('onboarding-daily-cap');

      await continueButton.click();
      await page.getByRole('textbox', { name: t('budget.fields.openingSpendAmount') }).fill('640.50');
      await capture('onboarding-opening-spend');

      await continueButton.click();
      await capture('onboarding-spoken-replies');
      await page.getByRole('button', { name: t('onboarding.finish') }).click();
      await page.getByTestId('allowance-card').waitFor();
      await capture('home-first-day');
    },
  },
];
