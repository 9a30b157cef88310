import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { signUp } from './support/signUp';

const BACKUP_PATH = join(__dirname, '../fixtures/format-v1/backup.json');

test('restores a backup into expo-sqlite, and backs up the same entries again', async ({ page }) => {
  await signUp(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Back up and restore' }).click();
  // The backup holds a pending message, which would add an entry once it is parsed.
  await page.route('**/parseMessage', (route) => route.fulfill({ body: 'Not JSON' }));

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a backup' }).click();
  await (await fileChooser).setFiles(BACKUP_PATH);
  await page.getByRole('button', { name: 'Replace and restore' }).click();
  const download = page.waitForEvent('download');
  // The restored settings switch the app to Arabic.
  await page.getByRole('button', { name: 'أنشئ نسخة الآن' }).click();

  const { settings, tables } = JSON.parse(readFileSync(BACKUP_PATH, 'utf8'));
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8'))).toMatchObject({ settings, tables });
});
