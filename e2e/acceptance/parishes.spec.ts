import { expect, setOffline, test } from '../support/fixtures';
import { denyLocation, grantLocation, serveStreamPage } from '../support/parishes';

const WEDNESDAY_AFTERNOON = '2027-02-03T15:20:00Z';
const TOMASZOW_PARISHES = [
  'Parafia św. Jadwigi',
  'Parafia św. Wojciecha',
  'Parafia Świętej Trójcy',
  'Sanktuarium św. Anny',
  // In Dąbrowa Tomaszowska, which matches because the search ignores diacritics.
  'Parafia Świętej Trójcy',
];

// A tall window makes the virtualized lists render enough rows to compare.
test.use({ viewport: { width: 390, height: 2400 } });

/** Returns the texts from top to bottom. */
function readVisibleTexts(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.textContent.replaceAll('\u00a0', ' ')),
  );
}

async function openFindMass(page) {
  await page.clock.install({ time: WEDNESDAY_AFTERNOON });
  await page.goto('/find-mass');
  await expect(page.getByTestId('mass-result').first()).toBeVisible();
}

test('check 1: the picked parish stays as My Parish after a restart', async ({ page }) => {
  await page.goto('/my-parish');
  await expect(page.getByText('Choose your parish')).toBeVisible();

  await page.getByRole('button', { name: 'Pick a parish' }).click();
  await page.getByRole('textbox').fill('tomaszow jadwigi');
  await page.getByRole('button', { name: /^Tomaszów Lubelski Parafia św.\sJadwigi/ }).click();
  await expect(page.getByRole('button', { name: 'Change parish' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Parafia św. Jadwigi' })).toBeVisible();
});

test('check 6: denied location shows a banner and alphabetical results', async ({ page }) => {
  await denyLocation(page);
  await openFindMass(page);

  await page.getByRole('checkbox', { name: 'Near me' }).click();

  await expect(page.getByText('Location permission denied')).toBeVisible();
  await expect(page.getByText('The list is sorted alphabetically instead.')).toBeVisible();
  const names = await readVisibleTexts(page.getByTestId('church-name'));
  expect(new Set(names).size).toBeGreaterThan(1);
  expect(names).toEqual(names.toSorted(new Intl.Collator('pl').compare));
});

test('Near me lists the nearest church first', async ({ page }) => {
  await grantLocation(page);
  await openFindMass(page);

  await page.getByRole('checkbox', { name: 'Near me' }).click();

  await expect
    .poll(async () => (await readVisibleTexts(page.getByTestId('distance'))).slice(0, 2))
    .toEqual(['0.4 km', '0.9 km']);
});

test('check 7: Sunday 10:00–12:00 lists only Sunday Masses in that window', async ({ page }) => {
  await openFindMass(page);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('radio', { name: 'Midday' }).click();
  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1)
    await page.getByRole('button', { name: 'To: less' }).click();
  await page.getByRole('button', { name: /^Show \d+ Masses/ }).click();

  await expect(
    page.getByRole('button', { name: 'Filters: 7 February, 10:00–12:00' }),
  ).toBeVisible();
  const results = page.getByTestId('mass-result');
  await expect(results.filter({ hasNotText: 'Sunday, 7 February' })).toHaveCount(0);
  const times = await readVisibleTexts(results.getByTestId('time'));
  expect(times).toContain('12:00');
  expect(times.filter((time) => !/^(1[01]:\d\d|12:00)$/.test(time))).toEqual([]);
});

test('Find Mass filters the coming week offline', async ({ page }) => {
  await openFindMass(page);
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('button', { name: /^Show \d+ Masses/ }).click();

  await expect(page.getByTestId('mass-result').first()).toContainText('Tuesday, 9 February');
});

test('check 12: a search for the town Tomaszów lists its parishes and maps their pins', async ({
  page,
}) => {
  await page.goto('/parishes');

  await page.getByRole('textbox').fill('Tomaszów');
  await page.getByRole('radio', { name: 'Town' }).click();
  await expect
    .poll(() => readVisibleTexts(page.getByText(/^(Parafia|Sanktuarium) /)))
    .toEqual(TOMASZOW_PARISHES);

  await page.getByRole('button', { name: 'Map' }).click();
  const pins = page.getByTestId('map').getByRole('button');
  await expect
    .poll(() => pins.evaluateAll((elements) => elements.map((pin) => pin.ariaLabel)))
    .toEqual(TOMASZOW_PARISHES);
});

test('a live stream plays beside the readings', async ({ page }) => {
  await serveStreamPage(page);
  await page.goto('/streams');

  await page.getByRole('button', { name: 'Watch the stream' }).first().click();

  await expect(page.frameLocator('iframe').getByText('Obraz z kamery')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Readings' })).toBeVisible();
});
