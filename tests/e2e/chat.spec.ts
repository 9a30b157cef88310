import { expect, test } from '@playwright/test';

import { signUp } from './support/signUp';

/** With their replies, these messages fill more than one page of 50 rows. */
const MESSAGE_COUNT = 26;

async function sendMessage(page, text) {
  await page.getByTestId('chat-composer').fill(text);
  await page.getByTestId('chat-send').click();
  await expect(page.getByTestId('chat-composer')).toHaveValue('');
}

test('follows new replies, pages back to the first message and returns to the end on send', async ({ page }) => {
  test.slow();
  await signUp(page);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.context().setOffline(true);
  for (let amount = 1; amount <= MESSAGE_COUNT; amount += 1) await sendMessage(page, `coffee ${amount}`);

  await page.context().setOffline(false);
  await expect(page.getByTestId('entry-card').filter({ hasText: `−$${MESSAGE_COUNT}.00` })).toBeInViewport({
    timeout: 90_000,
  });

  await page.getByTestId('chat-messages').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();

  await sendMessage(page, 'taxi 99');

  await expect(page.getByTestId('entry-card').filter({ hasText: '−$99.00' })).toBeInViewport({ ratio: 1 });
});
