import type { Scene } from '../scene';
import { homeScenes } from './home';
import { onboardingScenes } from './onboarding';

const authScene: Scene = {
  name: 'auth',
  isSignedOut: true,
  async run({ page, t, capture }) {
    const emailField = page.getByLabel(t('auth.email'));
    await emailField.waitFor();
    await capture('auth-sign-in');

    await page.getByRole('tab', { name: t('auth.signUp') }).click();
    await capture('auth-sign-up');
    await emailField.fill('not an email');
    await page.getByRole('button', { name: t('auth.signUp') }).click();
    await capture('auth-invalid');

    await page.getByRole('tab', { name: t('auth.signIn') }).click();
    await emailField.fill('unknown@qirsh.test');
    await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong-password');
    await capture('auth-keyboard', { keyboard: true });
    await page.getByRole('button', { name: t('auth.signIn') }).click();
    await page.getByText(t('auth.errors.wrongCredentials')).waitFor();
    await capture('auth-wrong-credentials');

    await page.context().setOffline(true);
    await page.getByRole('button', { name: t('auth.signIn') }).click();
    await page.getByText(t('auth.errors.noNetwork')).waitFor();
    await capture('auth-offline');
    await page.context().setOffline(false);

    await page.getByRole('button', { name: t('auth.forgotPassword') }).click();
    await page.getByRole('button', { name: t('auth.reset.submit') }).click();
    await page.getByText('unknown@qirsh.test').waitFor();
    await capture('auth-reset');
  },
};

const launchScene: Scene = {
  name: 'launch',
  databaseFault: 'openStall',
  async run({ page, capture }) {
    await page.getByRole('progressbar').waitFor();
    await capture('launch');
  },
};

const recoveryScene: Scene = {
  name: 'recovery',
  databaseFault: 'openError',
  async run({ page, t, capture }) {
    await page.getByText(t('auth.recovery.title')).waitFor();
    await capture('recovery');
  },
};

export const coreScenes: Scene[] = [launchScene, authScene, recoveryScene, ...onboardingScenes, ...homeScenes];
