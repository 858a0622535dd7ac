import { execFileSync } from 'node:child_process';

import { expect, setOffline, test } from '../support/fixtures';
import { findPath, LETTER_TITLE, PILGRIMAGE_TITLE } from '../support/news';
import { API_PORT, API_URL } from '../support/servers';
import { waitForStoredFile } from '../support/storedFiles';

const FAULTS = { 'a 500': { serverError: true }, 'a timeout': { delaySeconds: 11 } };

const getButton = (page, name) => page.getByRole('button', { name });

async function openNews(page) {
  await page.goto('/news');
  await expect(getButton(page, LETTER_TITLE)).toBeVisible();
}

function moveToBackground() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
}

test('check 8: a saved article survives a restart, and unstarring removes it', async ({ page }) => {
  await openNews(page);
  await getButton(page, LETTER_TITLE).click();
  await getButton(page, 'Save article').click();
  await expect(page.getByText('Added to Saved')).toBeVisible();

  await page.goto('/more');
  await getButton(page, 'Saved 1').click();
  await getButton(page, LETTER_TITLE).click();
  await getButton(page, 'Remove from Saved').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('a saved article keeps its image after a restart without the server', async ({ page }) => {
  await openNews(page);
  await getButton(page, PILGRIMAGE_TITLE).click();
  await getButton(page, 'Save article').click();
  await waitForStoredFile(page, /^saved-articles\S+image /);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByAltText(/Polna droga/)).toHaveJSProperty('naturalWidth', 900);
});

test('a listed article opens offline', async ({ page }) => {
  await openNews(page);
  await setOffline(page, true);

  await getButton(page, LETTER_TITLE).click();

  await expect(page.getByText('Trzy proste kroki')).toBeVisible();
});

for (const [fault, switches] of Object.entries(FAULTS)) {
  test(`after ${fault}, the cached list shows with its stamp`, async ({ page, setSwitches }) => {
    await openNews(page);
    await waitForStoredFile(page, LETTER_TITLE);
    await setSwitches(switches);

    await page.reload();

    await expect(getButton(page, LETTER_TITLE)).toBeVisible();
    await expect(page.getByText(/^Last updated: /)).toBeVisible();
  });

  test(`after ${fault} without a cache, Retry loads the list`, async ({ page, setSwitches }) => {
    await setSwitches(switches);
    await page.goto('/news');
    await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible({
      timeout: 30_000,
    });

    await setSwitches({});
    await getButton(page, 'Retry').click();

    await expect(getButton(page, LETTER_TITLE)).toBeVisible();
  });
}

test('the 401 switch leaves a public list alone', async ({ page, setSwitches }) => {
  await setSwitches({ unauthorized: true });

  await openNews(page);

  await expect(page.getByText('No connection')).toHaveCount(0);
});

test('scrolling loads the next page, and a relaunch gets 304 for both', async ({ page }) => {
  await openNews(page);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /Dzień otwarty/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await waitForStoredFile(page, /Dzień otwarty/);
  const statuses = [];
  page.on('response', (response) => {
    if (response.url().startsWith(`${API_URL}/articles`)) statuses.push(response.status());
  });

  await page.reload();

  await expect.poll(() => statuses).toEqual([304, 304]);
});

test('a published article appears without a refresh', async ({ page }) => {
  await openNews(page);

  const command = `-P server run python -m dev.server.publish_article Nowość --scratch-port ${API_PORT}`;
  execFileSync('poetry', command.split(' '));

  await expect(getButton(page, /Nowość/)).toBeVisible();
});

for (const [listPath, title] of [
  ['/articles', LETTER_TITLE],
  ['/events', /Pielgrzymka do Wilna/],
]) {
  test(`a notification for ${listPath} opens its screen from a cold start`, async ({
    page,
    api,
  }) => {
    await page.goto(`/?notification=${await findPath(api, listPath, title)}`);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

test('a notification topic stays on after a restart', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Events' }).click();
  await page.waitForFunction(() => localStorage.notifications?.includes('events'));

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Events' })).toBeChecked();
});

test('leaving the app sends the screen names and nothing else', async ({ page }) => {
  await openNews(page);
  await getButton(page, LETTER_TITLE).click();
  await expect(getButton(page, 'Save article')).toBeVisible();
  const request = page.waitForRequest(`${API_URL}/events/usage`);

  await page.evaluate(moveToBackground);

  expect((await request).postDataJSON()).toEqual({ screens: ['Article', 'News'] });
});

test('screens opened while statistics are off are not sent', async ({ page }) => {
  const toggleStatistics = async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await getButton(page, 'Settings').click();
    await page.getByRole('switch', { name: 'Usage statistics' }).click();
    await getButton(page, 'Back').click();
  };
  await openNews(page);
  await toggleStatistics();
  await page.getByRole('tab', { name: 'News' }).click();
  await toggleStatistics();
  await getButton(page, 'Events').click();
  await expect(page.getByRole('radio', { name: 'Calendar' })).toBeVisible();
  const request = page.waitForRequest(`${API_URL}/events/usage`);

  await page.evaluate(moveToBackground);

  expect((await request).postDataJSON()).toEqual({ screens: ['Events'] });
});
