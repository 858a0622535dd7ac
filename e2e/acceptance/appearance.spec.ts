import { expect, test } from '../support/fixtures';

test('check 9: the System theme follows the phone live', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/more');
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(23, 33, 56)');

  await page.emulateMedia({ colorScheme: 'light' });

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
