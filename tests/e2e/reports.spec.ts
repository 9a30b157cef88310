import { expect, test } from '@playwright/test';
import dayjs from 'dayjs';

import { signUp } from './support/signUp';

test('pressing a chart shows the value under the pointer', async ({ page }) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'Add an entry' }).last().click();
  await page.getByLabel('Amount').fill('7,40');
  await page.getByRole('radio', { name: 'Dining' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const donut = page.getByRole('img', { name: /^Spending by category/ });
  const { width, height } = await donut.boundingBox();
  await donut.click({ position: { x: width * 0.88, y: height / 2 } });
  await expect(page.getByText('$7.40Dining', { exact: true })).toBeVisible();

  await page.getByRole('img', { name: /^Daily spending/ }).click({ position: { x: 14, y: 60 } });
  await expect(page.getByText(/^1 \w{3} · \$\d/)).toBeVisible();

  // Only the current month has a point, so the first month is selected through its label.
  const trend = page.getByRole('img', { name: /^Income and expenses/ });
  await page.getByText(dayjs().subtract(5, 'month').format('MMM'), { exact: true }).click();
  await expect(page.getByText(/^\w+ \d{4}No entries$/)).toBeVisible();
  await trend.click({ position: { x: (await trend.boundingBox()).width - 20, y: 60 } });
  await expect(page.getByText(/^\w+ \d{4}−\$7.40$/)).toBeVisible();
});
