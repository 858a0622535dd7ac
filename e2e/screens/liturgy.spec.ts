import { expect, setOffline } from '../support/fixtures';
import {
  capturePath,
  captureQueryStates,
  capturePrepared,
  captureScreen,
  replaceItems,
  waitForContent,
} from '../support/screenshots';
import { API_URL } from '../support/servers';

const DATES = {
  green: '2027-02-03',
  violet: '2027-12-06',
  rose: '2027-03-07',
  red: '2027-04-23',
  obligation: '2027-05-27',
};
const READINGS_PATH = '/readings?date=2027-02-03';

const pressButton = (name) => (page) => page.getByRole('button', { name }).click();

captureQueryStates('today', '/');
for (const [name, date] of Object.entries(DATES)) {
  captureScreen(`today-${name}`, async (page) => {
    await page.clock.install({ time: `${date}T15:20:00Z` });
    await page.goto('/');
    await waitForContent(page);
  });
}

captureQueryStates('readings', READINGS_PATH);
capturePath('readings-playing', READINGS_PATH, pressButton('Odtwórz'));
capturePath('readings-size', READINGS_PATH, pressButton('Czcionka czytań'));
capturePath('readings-formularies', '/readings?date=2027-12-25', pressButton('Formularz Mszy'));
capturePath('download-completed', READINGS_PATH, async (page) => {
  await pressButton('Pobierz 30 dni')(page);
  await expect(page.getByText('30/30')).toBeVisible();
});
capturePath('download-failed', READINGS_PATH, async (page) => {
  await setOffline(page, true);
  await pressButton('Pobierz 30 dni')(page);
});
capturePath('readings-longest-date', '/readings?date=2027-10-25');
capturePath('readings-past-day', '/readings?date=2026-02-03');
capturePrepared('readings-saturday-evening', '/readings', (page) =>
  page.clock.install({ time: '2027-02-06T17:00:00Z' }),
);
capturePrepared('readings-unpublished', READINGS_PATH, (page) =>
  replaceItems(page, '/day-bundles', ([bundle]) => [
    { ...bundle, formularies: [{ ...bundle.formularies[0], sections: [], audioUrl: null }] },
  ]),
);
capturePath('readings-audio-failed', READINGS_PATH, async (page) => {
  await page.route(`${API_URL}/media/**`, (route) => route.abort());
  await pressButton('Odtwórz')(page);
  await expect(page.getByText('Nie udało się odtworzyć')).toBeVisible();
});

async function stallDownload(page) {
  await page.route(`${API_URL}/day-bundles*`, () => {});
  await pressButton('Pobierz 30 dni')(page);
}

capturePath('download-running', '/readings', stallDownload);
capturePath('download-cancelled', '/readings', async (page) => {
  await stallDownload(page);
  await pressButton('Przerwij pobieranie')(page);
});
