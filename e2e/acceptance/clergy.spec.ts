import { readFile } from 'node:fs/promises';

import { submitSignIn } from '../support/clergy';
import { expect, setOffline, test } from '../support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name });

async function openTile(page, name) {
  await submitSignIn(page);
  await getButton(page, name).click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/more');
  await getButton(page, 'Clergy panel').click();
});

test('check 10: a wrong password keeps the panel locked, and the right one opens it', async ({
  page,
}) => {
  await submitSignIn(page, { password: 'wrong password' });

  await expect(page.getByText('Wrong login or password')).toBeVisible();
  await expect(getButton(page, 'Cash office')).toHaveCount(0);

  await submitSignIn(page);

  await expect(page.getByText('ks. Marek Zawilski')).toBeVisible();
  await expect(getButton(page, 'Cash office')).toBeVisible();
});

test('check 11: registering for a retreat at 20 of 20 gives the waitlist', async ({ page }) => {
  await openTile(page, 'Retreats');

  await getButton(page, 'Register: Rekolekcje dla proboszczów').click();

  await expect(page.getByText('Waitlist', { exact: true })).toBeVisible();
  await expect(page.getByText('You are number 1.')).toBeVisible();
  await expect(page.getByText('Taken: 20 of 20')).toBeVisible();
});

test('a 401 returns to sign-in with an explanation', async ({ page, setSwitches }) => {
  await submitSignIn(page);
  await expect(getButton(page, 'Obligations, 2 to do')).toBeVisible();
  await getButton(page, 'Announcement helper').click();
  await expect(getButton(page, 'Share PDF')).toBeVisible();

  await setSwitches({ unauthorized: true });
  await getButton(page, 'Next Sunday').click();

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a certificate downloads as a PDF', async ({ page }) => {
  await openTile(page, 'Certificates');

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Celebret').click();
  const download = await downloadPromise;

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('an announcement draft survives a restart', async ({ page }) => {
  await openTile(page, 'Announcement helper');
  await getButton(page, 'Edit').click();
  await page.getByLabel('Announcement text').fill('Kolęda zaczyna się jutro.');
  await getButton(page, 'Done').click();
  await expect(page).toHaveURL(/announcements$/);

  await page.reload();

  await expect(page.getByText('Kolęda zaczyna się jutro.')).toBeVisible();
});

test('an offline sign-out still holds after a restart', async ({ page }) => {
  await openTile(page, 'Sign out');
  await setOffline(page, true);
  await getButton(page, 'Yes, sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await setOffline(page, false);
  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
