import { expect, test } from '@playwright/test';

import { signUp } from './support/signUp';

test('a new user signs up, logs an expense and sees 30 left on Home, with no console error', async ({ page }) => {
  const consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  await signUp(page);

  await page.getByRole('button', { name: 'Tell Qirsh what you spent' }).click();
  await page.getByTestId('chat-composer').fill('spent 20 on groceries');
  await page.getByTestId('chat-send').click();
  await expect(page.getByRole('button', { name: /^Undo/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByTestId('allowance-card')).toContainText('$30.00');
  await expect(page.getByRole('button', { name: /Groceries, −\$20\.00/ })).toBeVisible();
  expect(consoleErrors).toEqual([]);
});
