import { expect, test } from '@playwright/test';

import { signUp } from './support/signUp';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test("manages a group by hand, and keeps the user's share after deleting it", async ({ page }) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'Groups' }).click();
  await pressButton(page, 'New group');
  await page.getByLabel('Group name').fill('Trip');
  await page.getByLabel('Who else is in it?').fill('Sam, Lina');
  await pressButton(page, 'Create group');

  await pressButton(page, 'Add expense');
  await page.getByLabel('Amount').fill('60');
  await page.getByLabel('What was it for?').fill('Boat');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark paid: Sam pays you, $20.00');

  await pressButton(page, 'Boat');
  await page.getByLabel('Amount').fill('90');
  await pressButton(page, 'Save');
  await pressButton(page, 'Undo payment: Sam paid you');
  await pressButton(page, 'Mark unpaid');
  await pressButton(page, 'Mark paid: Sam pays you, $30.00');

  await page.getByRole('tab', { name: 'Members' }).click();
  await pressButton(page, /^Sam$/);
  await pressButton(page, 'Remove from group');
  await expect(page.getByText('Left the group', { exact: true })).toBeVisible();
  await pressButton(page, 'Add a person');
  await page.getByLabel('Name', { exact: true }).fill('lina');
  await pressButton(page, /^Add$/);
  await expect(page.getByText('Someone in this group already has that name.')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Omar');
  await pressButton(page, /^Add$/);
  await expect(page.getByText('3 people · $90.00 spent')).toBeVisible();

  await pressButton(page, 'Rename group');
  await page.getByLabel('Group name').fill('Dahab');
  await pressButton(page, 'Save');
  await pressButton(page, 'Delete group');
  await expect(page.getByText('Delete “Dahab”?')).toBeVisible();
  await pressButton(page, /^Delete$/);

  await expect(page.getByText('Nobody owes you. Yet.')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: 'Boat, −$30.00' })).toBeVisible();
});
