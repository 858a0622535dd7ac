import { createMass } from '../../test/factories/parishes';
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

/** Replaces the fields of the server's schedule that `getFields` returns. */
function patchSchedule(page, getFields) {
  return page.route(`${API_URL}/mass-occurrences*`, async (route) => {
    const response = await route.fetch();
    const schedule = await response.json();
    await route.fulfill({ response, json: { ...schedule, ...getFields(schedule) } });
  });
}

/** The fixtures confirm only the feasts near the real date, so these states set the flag. */
function setConfirmed(page, isConfirmed) {
  return replaceItems(page, '/mass-occurrences', (items) =>
    items.map((item) => ({ ...item, isConfirmed })),
  );
}

/** Opens Good Friday. Parish 1 has published `items` and nothing else for the Triduum. */
async function setTriduumHours(page, items) {
  const dates = ['2027-03-26', '2027-03-27'];
  const isUnchanged = ({ parishId, date }) => parishId !== 1 || !dates.includes(date);
  const unpublishedDays = dates
    .filter((date) => !items.some((item) => item.date === date))
    .map((date) => ({ parishId: 1, date, status: 'unpublished' }));
  await setDate(page, dates[0]);
  await patchSchedule(page, (schedule) => ({
    items: [...items, ...schedule.items.filter(isUnchanged)],
    parishDays: [...unpublishedDays, ...schedule.parishDays.filter(isUnchanged)],
  }));
}

async function selectWeekdays(page, names) {
  await pressButton(page, 'Filtry');
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, /^Pokaż (\d+|wyniki)/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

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
  capturePrepared('my-parish-evening', '/my-parish', (page) =>
    page.clock.install({ time: '2027-02-03T20:00:00Z' }),
  );
  capturePrepared('my-parish-confirmed', '/my-parish', (page) =>
    Promise.all([setDate(page, '2027-02-10'), setConfirmed(page, true)]),
  );
  capturePrepared('my-parish-cancelled', '/my-parish', async (page) => {
    const date = '2027-02-03';
    await setDate(page, date);
    await patchSchedule(page, ({ items }) => ({
      items: items.filter((item) => item.date !== date),
      parishDays: [{ parishId: 1, date, status: 'cancelled' }],
    }));
  });
  capturePrepared('my-parish-triduum', '/my-parish', (page) =>
    setTriduumHours(page, [
      createMass({ date: '2027-03-26', time: '18:00', kind: 'liturgy' }),
      createMass({ date: '2027-03-27', time: '20:00', note: 'Wigilia Paschalna' }),
    ]),
  );
  capturePrepared('my-parish-triduum-unpublished', '/my-parish', (page) =>
    setTriduumHours(page, []),
  );
  capturePath('my-parish-intentions-next-week', '/my-parish?section=intentions', (page) =>
    pressButton(page, 'Następny tydzień'),
  );
  capturePath('parish-detail-own', '/parishes/1', (page) =>
    page.getByText('To Twoja parafia').scrollIntoViewIfNeeded(),
  );
  capturePath('sacrament-anointing-sick-call', '/sacraments/anointing');
  capturePrepared('today-next-mass', '/', (page) => setDate(page, '2027-02-03'));
  capturePrepared(
    'today-next-mass-unconfirmed',
    '/',
    (page) => Promise.all([setDate(page, '2027-02-10'), setConfirmed(page, false)]),
    (page) => page.getByRole('button', { name: /Najbliższa Msza/ }).scrollIntoViewIfNeeded(),
  );
  capturePrepared(
    'today-next-mass-unpublished',
    '/',
    (page) => setTriduumHours(page, []),
    (page) => page.getByText('parafia nie podała godzin').scrollIntoViewIfNeeded(),
  );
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
capturePrepared(
  'find-mass-location-unavailable',
  '/find-mass',
  async (page) => {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation(null);
  },
  async (page) => {
    await enableNearMe(page);
    await page.getByText('Nie udało się ustalić').waitFor();
  },
);
capturePath('find-mass-weekdays', '/find-mass', (page) =>
  selectWeekdays(page, ['sobota', 'niedziela']),
);
capturePrepared(
  'find-mass-not-downloaded',
  '/find-mass',
  async (page) => {
    const endDate = '2027-02-06';
    await setDate(page, '2027-02-03');
    await patchSchedule(page, ({ items }) => ({
      endDate,
      items: items.filter((item) => item.date <= endDate),
    }));
  },
  (page) => selectWeekdays(page, ['sobota', 'niedziela']),
);
capturePrepared('find-mass-feast', '/find-mass?date=2098-01-06', grantLocation, enableNearMe);
capturePath('find-mass-good-friday', '/find-mass?date=2098-04-18');
capturePath('find-mass-filters', '/find-mass', async (page) => {
  await pressButton(page, 'Filtry');
  await page.getByRole('checkbox', { name: 'niedziela' }).click();
  // At large text the footer covers this option, and `click()` would scroll the whole page.
  await page.getByRole('radio', { name: 'Południe' }).dispatchEvent('click');
});
capturePath('find-mass-filters-end', '/find-mass', async (page) => {
  await pressButton(page, 'Filtry');
  await page.getByRole('checkbox', { name: 'niedziela' }).click();
  await page.mouse.wheel(0, 2000);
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
  await replaceItems(page, '/streams', (streams) =>
    streams.map((stream) => ({
      ...stream,
      streamLiveNow: false,
      currentMass: null,
      nextMass: null,
    })),
  );
  await replaceItems(page, '/parishes', ([parish]) => [
    {
      ...parish,
      email: null,
      website: null,
      streamLiveNow: false,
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
