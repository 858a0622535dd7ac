import { PRIEST_CREDENTIALS } from '../support/clergy';
import { writeClipboard } from '../support/clipboard';
import { expect, test } from '../support/fixtures';
import { storeMyParish } from '../support/parishes';

// The server refuses past dates, and no other test reads this year.
const SUNDAY_BEFORE_CHRISTMAS = '2093-12-20T09:00:00Z';
const PASTED_WEEK = `INTENCJE MSZALNE
21.12. – 27.12.2093 r.
21 grudnia, Poniedziałek
6.30 + Helenę Wronę w 5 r. śm.
25 grudnia, Piątek – Narodzenie Pańskie
8.00+ Leona Żaka
27 grudnia, Niedziela
12.00 w int. parafian`;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRadio = (page, name) => page.getByRole('radio', { name });

let parishId;
let headers;

test.beforeEach(async ({ page, api }) => {
  const session = await (await api.post('/auth/login', { data: PRIEST_CREDENTIALS })).json();
  headers = { Authorization: `Bearer ${session.token}` };
  ({ parishId } = await (await api.get('/me', { headers })).json());
  await page.clock.install({ time: SUNDAY_BEFORE_CHRISTMAS });
  // The app compares the expiry with the browser's clock.
  await page.addInitScript(
    (value) => (sessionStorage.clergySession = value),
    JSON.stringify({ ...session, expiresAt: '2094-01-19T00:00:00Z' }),
  );
});

test.afterEach(({ api }) =>
  api.delete(`/parishes/${parishId}/announcements/2093-12-20`, { headers }),
);

/** Publishes announcements and intentions from the clipboard, starting in the panel. */
async function publishWeek(page) {
  await getButton(page, /^Parish page/).click();
  await writeClipboard(page, 'Opłatki są do nabycia przy wejściu.');
  await getButton(page, 'Prepare announcements').click();
  await getButton(page, 'Paste from clipboard').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish announcements').click();
  await expect(page.getByText('Announcements published')).toBeVisible();

  await writeClipboard(page, PASTED_WEEK);
  await getRadio(page, 'Intentions').click();
  await getButton(page, 'Paste a whole week').click();
  await getButton(page, 'Paste from clipboard').click();
  await getButton(page, 'Publish intentions').click();
  await expect(page.getByText('Intentions published')).toBeVisible();
}

test('a parishioner sees the announcements, intentions and Christmas hours of the pastor', async ({
  page,
  browser,
}) => {
  await page.goto('/clergy-panel');
  await publishWeek(page);
  await getRadio(page, 'Hours').click();
  await getButton(page, 'Confirm: Friday, 25 December').click();
  await expect(page.getByTestId('day-hours-2093-12-25')).toContainText('Hours confirmed');

  const parishionerPage = await browser.newPage();
  await parishionerPage.clock.install({ time: '2093-12-21T04:00:00Z' });
  await storeMyParish(parishionerPage, parishId);
  await parishionerPage.goto('/my-parish');
  await expect(parishionerPage.getByTestId('mass-day-2093-12-25')).toContainText('Hours confirmed');
  await getRadio(parishionerPage, 'Intentions').click();
  await expect(parishionerPage.getByText('+ Helenę Wronę')).toBeVisible();
  await getRadio(parishionerPage, 'Announcements').click();
  await expect(parishionerPage.getByText('Opłatki są do nabycia')).toBeVisible();

  await parishionerPage.goto('/find-mass?date=2093-12-25');
  await getButton(parishionerPage, 'Search for a church').click();
  await parishionerPage.getByRole('textbox').fill('tomaszow lubelski jadwigi');
  await expect(parishionerPage.getByTestId('mass-result')).toHaveText([/Jadwigi.*Hours confirmed/]);
  await parishionerPage.close();
});

test('the weekly publication takes at most 10 taps from the panel', async ({ page }) => {
  await page.goto('/clergy-panel');
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await publishWeek(page);

  expect(await page.evaluate(() => window.tapCount)).toBe(9);
});

test('pasted intentions survive a failed request and a restart', async ({ page }) => {
  await page.route('**/parishes/*/intentions', (route) => route.abort());
  await page.goto(`/clergy-panel/parish/${parishId}/paste`);
  await page.getByLabel('Text of the intentions').fill(PASTED_WEEK);
  await getButton(page, 'Show preview').click();
  await getButton(page, 'Publish intentions').click();
  await expect(page.getByText('Could not send')).toBeVisible();

  await page.goto(`/clergy-panel/parish/${parishId}/paste`);

  await expect(page.getByLabel('Text of the intentions')).toHaveValue(PASTED_WEEK);
});

test('a saved Midnight Mass shows in the list of feasts', async ({ page }) => {
  await page.goto(`/clergy-panel/parish/${parishId}?tab=hours`);
  await getButton(page, 'Change: Thursday, 24 December').click();

  await getButton(page, 'Add: Pasterka').click();
  await getButton(page, 'Save hours').click();

  await expect(page.getByText('24:00 – Pasterka')).toBeVisible();
});

test('hours that another priest has changed are replaced only after a question', async ({
  page,
  api,
}) => {
  const hoursPath = `/parishes/${parishId}/hours/2093-12-30`;
  const listTimes = async () =>
    (await (await api.get(hoursPath, { headers })).json()).times.map((item) => item.time);
  await page.goto(`/clergy-panel/parish/${parishId}/hours/2093-12-30`);
  await getButton(page, 'Add a time').click();
  await page.getByRole('textbox', { name: 'Time' }).fill('20:15');
  await api.put(hoursPath, { headers, data: { times: [] } });

  await getButton(page, 'Save hours').click();
  await expect(page.getByRole('dialog')).toContainText('Someone else has changed this');
  expect(await listTimes()).toEqual([]);
  await getButton(page, 'Save my version').click();

  await expect.poll(listTimes).toContain('20:15');
});

test('leaving unsaved hours asks first', async ({ page }) => {
  await page.goto(`/clergy-panel/parish/${parishId}?tab=hours`);
  await getButton(page, /^Change or cancel Masses/).click();
  await getRadio(page, 'Tuesday, 29 December').click();
  await getButton(page, 'Add a time').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();

  await expect(page.getByRole('heading', { name: 'Feasts and changes' })).toBeVisible();
});

test('on the eve of a holy day, Today leads to that evening’s Masses', async ({ page }) => {
  await page.clock.setSystemTime('2094-01-05T09:00:00Z');
  await page.goto('/');

  await getButton(page, 'Find a Mass for the feast').click();
  await expect(page.getByTestId('mass-result').first()).toContainText('Wednesday, 6 January');
  await getRadio(page, 'Evening before').click();

  await expect(getButton(page, 'Filters: Today, 16:00–24:00')).toBeVisible();
});
