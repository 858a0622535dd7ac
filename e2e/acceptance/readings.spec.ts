import { expect, setOffline, test } from '../support/fixtures';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-02-03T15:20:00Z' }));

async function downloadReadings(page) {
  await page.goto('/readings');
  await page.getByRole('button', { name: 'Download 30 days' }).click();
  await expect(page.getByText('The readings are on your phone')).toBeVisible();
}

test('check 2: switching the formulary changes the Gospel', async ({ page }) => {
  await page.goto('/readings?date=2027-01-21');
  const gospel = page.getByTestId('section-gospel');
  const weekdayText = await gospel.textContent();
  await expect(page.getByRole('radio')).toHaveText(['Z dnia', 'Św. Agnieszki']);

  await page.getByRole('radio', { name: 'Św. Agnieszki' }).click();

  await expect(gospel).not.toHaveText(weekdayText);
});

test('check 3: today+29 opens offline, and today+30 is not downloaded', async ({ page }) => {
  await downloadReadings(page);
  await page.reload();
  await expect(page.getByTestId('section-gospel')).toBeVisible();
  await setOffline(page, true);
  const nextDay = page.getByRole('button', { name: 'Next day' });

  for (let offset = 1; offset <= 29; offset += 1) await nextDay.click();
  await expect(page.getByText('Thursday, 4 March')).toBeVisible();
  await expect(page.getByTestId('section-gospel')).toBeVisible();

  await nextDay.click();
  await expect(page.getByText('Not downloaded')).toBeVisible();
});

test('downloaded audio plays offline', async ({ page }) => {
  await downloadReadings(page);
  const audioResponse = page.waitForResponse(/\.mp3$/);
  await page.getByRole('switch', { name: 'Include audio' }).click();
  await audioResponse;
  await page.getByRole('button', { name: 'Done' }).click();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();
});

test('a cold launch needs one request for Today', async ({ page }) => {
  const paths = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'xhr' && paths.push(new URL(request.url()).pathname),
  );

  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Środa IV tygodnia zwykłego' })).toBeVisible();

  expect(paths).toEqual(['/day-bundles']);
});
