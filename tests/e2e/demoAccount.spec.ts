import { expect, test } from '@playwright/test';

import { DEMO_LOGIN } from '../../dev/testLogins';

test('the demo account shows its data again after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Email').fill(DEMO_LOGIN.email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_LOGIN.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByTestId('allowance-card')).toBeVisible();

  await page.reload();

  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(page.getByText('Dahab trip')).toBeVisible();
});
