import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

/** Creates an account, completes onboarding in English with a daily cap of 50, and resolves on Home. */
export async function signUp(page: Page) {
  const login = { email: `${randomUUID()}@qirsh.test`, password: 'test-password' };
  const continueButton = page.getByRole('button', { name: 'Continue' });
  const finishButton = page.getByRole('button', { name: 'Let’s go' });
  const openingSpendHeading = page.getByRole('heading', { name: 'Spent so far this month?' });

  await page.goto('/');
  await page.getByRole('tab', { name: 'Create account' }).click();
  await page.getByLabel('Email').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Create account' }).click();

  await continueButton.click();
  await page.getByRole('radio', { name: /USD$/ }).click();
  await continueButton.click();
  await page.getByRole('radio', { name: /^Daily cap/ }).click();
  await page.getByLabel('Each day', { exact: true }).fill('50');
  await continueButton.click();

  // The opening spend step is absent on the first day of a month.
  await expect(openingSpendHeading.or(finishButton)).toBeVisible();
  if (await openingSpendHeading.isVisible()) await continueButton.click();
  await finishButton.click();

  await expect(page.getByTestId('allowance-card')).toContainText('$50.00');
  return login;
}
