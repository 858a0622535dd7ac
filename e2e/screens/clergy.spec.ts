import { storePriestSession, submitSignIn } from '../support/clergy';
import { expect, test } from '../support/fixtures';
import {
  capturePath,
  captureQueryStates,
  captureScreen,
  waitForContent,
} from '../support/screenshots';
import { API_URL } from '../support/servers';

const PANEL_PATH = '/clergy-panel';
const LIST_NAMES = [
  'formation',
  'obligations',
  'certificates',
  'retreats',
  'cash',
  'notices',
  'address-book',
  'name-days',
];

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

function captureResponse(name, path, routePattern, handleRoute) {
  captureScreen(name, async (page) => {
    await page.route(`${API_URL}/${routePattern}`, handleRoute);
    await page.goto(path);
    await waitForContent(page);
  });
}

async function respondWithoutItems(route) {
  const response = await route.fetch();
  const json = { ...(await response.json()), items: [], balance: 0, nextCursor: null };
  await route.fulfill({ response, json });
}

// The projects share one database, so a screenshot must not register for real.
async function respondWithWaitlist(route) {
  const response = await route.fetch();
  const json = await response.json();
  Object.assign(json.items[0], { myRegistration: 'waitlist', waitlistPosition: 2 });
  await route.fulfill({ response, json });
}

capturePath('sign-in', PANEL_PATH);
capturePath('sign-in-required', PANEL_PATH, (page) => clickButton(page, 'Zaloguj się'));
capturePath('sign-in-refused', PANEL_PATH, async (page) => {
  await submitSignIn(page, { login: 'j.nowak' });
  await expect(page.getByRole('alert')).toBeVisible();
});
capturePath('password-reset', PANEL_PATH, (page) => clickButton(page, 'Nie pamiętam hasła'));
capturePath('password-reset-sent', `${PANEL_PATH}/password-reset`, async (page) => {
  await page.getByLabel('Login lub e-mail').fill('j.nowak');
  await clickButton(page, 'Wyślij link');
  await expect(page.getByText('Sprawdź pocztę')).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(({ page, api }) => storePriestSession(page, api));

  captureResponse('sign-in-expired', PANEL_PATH, 'me', (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'unauthorized', message: 'The token has expired.' },
    }),
  );
  captureQueryStates('panel', PANEL_PATH);
  captureResponse('panel-empty', PANEL_PATH, '{obligations,name-days}', respondWithoutItems);
  capturePath('panel-sign-out', PANEL_PATH, (page) => clickButton(page, 'Wyloguj się'));

  for (const name of LIST_NAMES) {
    const resource = name === 'address-book' ? 'clergy' : name;
    captureQueryStates(`panel-${name}`, `${PANEL_PATH}/${name}`);
    captureResponse(`panel-${name}-empty`, `${PANEL_PATH}/${name}`, resource, respondWithoutItems);
  }

  capturePath('panel-address-book-no-match', `${PANEL_PATH}/address-book`, (page) =>
    page.getByLabel('Nazwisko lub parafia').fill('xyz'),
  );
  capturePath('panel-certificates-download-failed', `${PANEL_PATH}/certificates`, async (page) => {
    await page.route(`${API_URL}/certificates/*/file`, (route) => route.abort());
    await clickButton(page, 'Celebret');
    await expect(page.getByText('Nie udało się pobrać pliku')).toBeVisible();
  });
  capturePath('panel-materials', `${PANEL_PATH}/formation`, (page) =>
    page.getByRole('radio', { name: 'Materiały' }).click(),
  );
  captureResponse(
    'panel-retreats-waitlist',
    `${PANEL_PATH}/retreats`,
    'retreats',
    respondWithWaitlist,
  );
  capturePath('panel-retreats-cancel', `${PANEL_PATH}/retreats`, (page) =>
    clickButton(page, 'Zrezygnuj'),
  );

  captureQueryStates('panel-announcements', `${PANEL_PATH}/announcements`);
  capturePath('panel-announcement-editor', `${PANEL_PATH}/announcements/2027-03-21`);
  capturePath('panel-announcement-draft', `${PANEL_PATH}/announcements`, async (page) => {
    await clickButton(page, 'Edytuj');
    await page.getByLabel('Treść ogłoszeń').fill('1. Spotkanie rady parafialnej o [godzina].');
    await clickButton(page, 'Gotowe');
  });
});
