import { expect, setOffline } from '../support/fixtures';
import { findPath, LETTER_TITLE, PILGRIMAGE_TITLE } from '../support/news';
import {
  capturePath,
  captureQueryStates,
  captureScreen,
  waitForContent,
} from '../support/screenshots';
import { API_URL } from '../support/servers';

const EMPTY_LIST = { items: [], nextCursor: null, updatedAt: '2027-02-03T07:15:00Z' };

async function openFixture(page, api, listPath, title) {
  await page.goto(await findPath(api, listPath, title));
  await waitForContent(page);
}

async function saveArticle(page, api, title) {
  await openFixture(page, api, '/articles', title);
  await page.getByRole('button', { name: 'Zapisz artykuł' }).click();
  await expect(page.getByText('Dodano do zapisanych')).toBeVisible();
}

function captureWithResponse(name, path, json) {
  captureScreen(name, async (page) => {
    await page.route(`${API_URL}/{articles,events,diocese}*`, (route) => route.fulfill({ json }));
    await page.goto(path);
    await waitForContent(page);
  });
}

captureQueryStates('news', '/news');
captureWithResponse('news-empty', '/news', EMPTY_LIST);
capturePath('news-category', '/news', async (page) => {
  const largeTextFilter = page.getByRole('button', { name: /^Kategoria/ });
  if (await largeTextFilter.isVisible()) await largeTextFilter.click();
  await page.getByRole('radio', { name: 'Relacje' }).click();
});

captureQueryStates('article', '/articles/1');
capturePath('article-missing', '/articles/999999');
captureScreen('article-table', async (page, api) => {
  await openFixture(page, api, '/articles', PILGRIMAGE_TITLE);
  await page
    .getByTestId('horizontal-scroll')
    .evaluate((table) => table.scrollIntoView({ block: 'center' }));
});
captureScreen('article-saved', (page, api) => saveArticle(page, api, /Tysiąc młodych/));
captureScreen('article-withdrawn', async (page, api) => {
  await saveArticle(page, api, LETTER_TITLE);
  await page.route(`${API_URL}/articles/*`, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Article not found.' } }),
  );
  await page.reload();
  await expect(page.getByText('Artykuł został wycofany')).toBeVisible();
});

capturePath('saved-empty', '/saved');
captureScreen('saved', async (page, api) => {
  for (const title of [LETTER_TITLE, /Osoby konsekrowane/]) await saveArticle(page, api, title);
  await page.goto('/saved');
  await waitForContent(page);
});

captureQueryStates('events', '/events');
captureWithResponse('events-empty', '/events', EMPTY_LIST);
capturePath('events-calendar', '/events', async (page) => {
  await page.getByRole('radio', { name: 'Kalendarz' }).click();
  await page.getByRole('button', { name: /Następny (miesiąc|tydzień)/ }).click();
  await page
    .getByRole('radio', { name: /\d wydarze/ })
    .first()
    .click();
});
capturePath('events-calendar-offline', '/events', async (page) => {
  await page.getByRole('radio', { name: 'Kalendarz' }).click();
  await setOffline(page, true);
});
captureQueryStates('event', '/events/4');
for (const [status, field, label] of [
  ['ongoing', 'start', 'Trwa teraz'],
  ['ended', 'end', 'Zakończone'],
]) {
  captureScreen(`event-${status}`, async (page, api) => {
    const event = await (await api.get('/events/4')).json();
    await page.clock.install({ time: Date.parse(event[field]) + 60_000 });
    await page.goto('/events/4');
    await expect(page.getByText(label)).toBeVisible();
  });
}

capturePath('settings', '/settings');
capturePath('settings-denied', '/settings', async (page) => {
  await page.getByRole('switch', { name: 'Wydarzenia' }).click();
  await expect(page.getByText('Powiadomienia są wyłączone')).toBeVisible();
});
capturePath('settings-clear', '/readings', async (page) => {
  await page.getByRole('button', { name: 'Pobierz 30 dni' }).click();
  await expect(page.getByText('30/30')).toBeVisible();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Usuń pobrane' }).click();
});
captureQueryStates('diocese', '/diocese');
captureWithResponse('diocese-empty', '/diocese', {
  name: null,
  address: null,
  officeHours: null,
  phone: null,
  email: null,
  website: null,
});
capturePath('privacy', '/privacy');
capturePath('credits', '/credits');
