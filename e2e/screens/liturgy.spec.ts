import { expect, setOffline } from '../support/fixtures';
import {
  capturePath,
  captureQueryStates,
  captureScreen,
  waitForContent,
} from '../support/screenshots';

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
