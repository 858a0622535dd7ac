import { test } from '../support/fixtures';
import { denyLocation, grantLocation, storeMyParish } from '../support/parishes';
import {
  capturePath,
  captureQueryStates,
  capturePrepared,
  replaceItems,
} from '../support/screenshots';
import { API_URL } from '../support/servers';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const search = (page, term) => page.getByRole('textbox').fill(term);
const enableNearMe = (page) => page.getByRole('checkbox', { name: 'Blisko mnie' }).click();
const setDate = (page, date) => page.clock.install({ time: `${date}T15:20:00Z` });

test.describe('with a chosen parish', () => {
  test.beforeEach(({ page }) => storeMyParish(page, 1));

  captureQueryStates('my-parish', '/my-parish');
  for (const section of ['intentions', 'announcements']) {
    const path = `/my-parish?section=${section}`;
    capturePath(`my-parish-${section}`, path);
    capturePrepared(`my-parish-${section}-empty`, path, (page) =>
      replaceItems(page, `/${section}`, () => []),
    );
  }
  capturePrepared('my-parish-holy-week', '/my-parish', (page) => setDate(page, '2027-03-24'));
  capturePrepared('today-next-mass', '/', (page) => setDate(page, '2027-02-03'));
});
capturePath('my-parish-empty', '/my-parish');

captureQueryStates('find-mass', '/find-mass');
capturePrepared(
  'find-mass-near-me',
  '/find-mass',
  (page) => Promise.all([setDate(page, '2027-02-03'), grantLocation(page)]),
  enableNearMe,
);
capturePrepared('find-mass-denied', '/find-mass', denyLocation, enableNearMe);
capturePrepared('find-mass-feast', '/find-mass?date=2098-01-06', grantLocation, enableNearMe);
capturePath('find-mass-good-friday', '/find-mass?date=2098-04-18');
capturePath('find-mass-filters', '/find-mass', async (page) => {
  await pressButton(page, 'Filtry');
  await page.getByRole('checkbox', { name: 'niedziela' }).click();
  await page.getByRole('radio', { name: 'Południe' }).click();
});
capturePath('find-mass-date', '/find-mass', async (page) => {
  await pressButton(page, 'Filtry');
  await pressButton(page, 'Święto lub inna data');
});
capturePath('find-mass-empty', '/find-mass', async (page) => {
  await pressButton(page, 'Szukaj kościoła');
  await search(page, 'Gdańsk');
});

captureQueryStates('parish-catalogue', '/parishes');
capturePath('parish-catalogue-pick', '/parishes?mode=pick', (page) => search(page, 'bilgoraj'));
capturePath('parish-catalogue-empty', '/parishes', (page) => search(page, 'Gdańsk'));
capturePath('parish-catalogue-map', '/parishes', async (page) => {
  const largeTextFilter = page.getByRole('button', { name: /^Rodzaj kościoła/ });
  if (await largeTextFilter.isVisible()) await largeTextFilter.click();
  await page.getByRole('radio', { name: 'Sanktuaria' }).click();
  await pressButton(page, 'Mapa');
  await page.getByTestId('map').getByRole('button').last().click();
});

captureQueryStates('parish-detail', '/parishes/2');
capturePath('parish-detail-village', '/parishes/113');
capturePath('parish-detail-missing', '/parishes/99999');
capturePrepared('parish-detail-imported', '/parishes/1', async (page) => {
  await page.route(`${API_URL}/media/photo-*`, (route) =>
    route.fulfill({ path: 'assets/icon.png' }),
  );
  await replaceItems(page, '/mass-occurrences', () => []);
  await replaceItems(page, '/parishes', ([parish]) => [
    {
      ...parish,
      email: null,
      website: null,
      photoUrls: ['/media/photo-1.png', '/media/photo-2.png'],
      unparsedSchedules: [{ column: 'sunday_schedule', text: '8.00, 11.00, 16.00 (18.00)' }],
    },
  ]);
});
capturePath('parish-map', '/parishes/2/map');

captureQueryStates('clergy-directory', '/clergy-directory');
capturePath('clergy-directory-empty', '/clergy-directory', (page) => search(page, 'Gdańsk'));
capturePath('clergy-profile-bishop', '/clergy-directory', (page) =>
  pressButton(page, 'Biskup diecezjalny'),
);
capturePath('clergy-profile-priest', '/clergy-directory/1');
