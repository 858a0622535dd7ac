import { expect, setOffline, test } from '../support/fixtures';
import { API_URL } from '../support/servers';

const pressButton = (page, name) => page.getByRole('button', { name }).click();
const getHeading = (page, name) => page.getByRole('heading', { name });

/** Opens `path`, presses Print, and returns the text for which the print dialog was requested. */
async function printScreen(page, path) {
  const { promise, resolve } = Promise.withResolvers();
  await page.exposeFunction('reportPrint', resolve);
  await page.addInitScript(() => {
    window.print = () => top.reportPrint(document.body.innerText);
  });
  await page.goto(path);
  await pressButton(page, 'Print');
  return promise;
}

test('check 4: Today shows the chosen saint, and the next day shows its own', async ({ page }) => {
  await page.clock.install({ time: '2027-01-20T15:00:00Z' });
  await page.goto('/');
  await pressButton(page, 'Choose the patron of the day');
  await pressButton(page, 'Change');
  await page.getByRole('radio', { name: 'Sebastian' }).click();
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Sebastiana, męczennika')).toBeVisible();
  await page.reload();
  await expect(getHeading(page, 'Sebastiana, męczennika')).toBeVisible();

  await page.clock.setSystemTime('2027-01-21T08:00:00Z');
  await page.reload();

  await expect(getHeading(page, 'Agnieszki, dziewicy')).toBeVisible();
});

test('check 5: Print opens the dialog with the name, message and prayer', async ({ page }) => {
  const printedText = await printScreen(page, '/saint?date=2027-01-21');

  expect(printedText).toContain('Św. Agnieszka');
  expect(printedText).toContain('Agnieszka była młodziutką Rzymianką');
  expect(printedText).toContain('Jezu, Baranku Boży');
});

test('Lectio belongs to the Annunciation on the day of its transfer', async ({ page, api }) => {
  const response = await api.get('/formularies/2027-04-05.annunciation_of_the_lord.day');
  const gospel = (await response.json()).sections.at(-1);
  await page.clock.install({ time: '2027-04-04T21:00:00Z' });
  await page.goto('/');
  await pressButton(page, 'Lectio Divina');
  await expect(page.getByTestId('section-gospel')).not.toContainText(gospel.text);
  await pressButton(page, 'Close');

  await page.clock.fastForward('02:00:00');
  await expect(getHeading(page, 'Zwiastowanie Pańskie')).toBeVisible();
  await pressButton(page, 'Lectio Divina');

  await expect(page.getByTestId('section-gospel')).toContainText(gospel.text);
});

test('Lectio has its Gospel and prompts offline on a day that was never opened', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-10T15:00:00Z' });
  await page.goto('/readings');
  await pressButton(page, 'Download 30 days');
  await expect(page.getByText('The readings are on your phone')).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.goto('/lectio?date=2027-03-26');
  await pressButton(page, 'Next: Meditation');

  await expect(page.getByText('Co Jezus robi dla mnie?')).toBeVisible();
  await expect(page.getByTestId('section-gospel')).toBeVisible();
});

test('a sacrament opens offline after one visit to the list', async ({ page }) => {
  await page.goto('/sacraments');
  await expect(page.getByText('Małżeństwo')).toBeVisible();
  await setOffline(page, true);

  await pressButton(page, 'Małżeństwo');

  await expect(page.getByRole('checkbox', { name: 'Dowody osobiste' })).toBeVisible();
});

test('ticking examination boxes leaves no trace in storage, history, logs or requests', async ({
  page,
}) => {
  const readState = () =>
    page.evaluate(() => JSON.stringify([localStorage, history.state, location.href]));
  await page.goto('/confession');
  await pressButton(page, 'Next: Examination');
  await page.waitForLoadState('networkidle');
  const previousState = await readState();
  const events = [];
  page.on('request', (request) => events.push(request.url()));
  page.on('console', (message) => events.push(message.text()));

  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
  expect(events).toEqual([]);
  expect(await readState()).toBe(previousState);
});
