import { storePriestSession } from '../support/clergy';
import { test } from '../support/fixtures';
import { storeMyParish } from '../support/parishes';
import {
  capturePath,
  capturePrepared,
  captureQueryStates,
  captureScreen,
  waitForContent,
} from '../support/screenshots';

const EDITOR_PATH = '/clergy-panel/parish/1';
const PASTED_WEEK = `INTENCJE MSZALNE
1.02. – 7.02.2027 r.
1 lutego, Poniedziałek
7.00 + Helenę Wronę w 5 r. śm.
17.00 + Leona Żaka
17.00 dziękczynna za 25 lat małżeństwa Anny i Piotra
2 lutego, Wtorek – Ofiarowanie Pańskie
7.00 za dusze w czyśćcu cierpiące
9.00 w int. parafian`;

async function pressButton(page, name) {
  await page.getByRole('button', { name }).first().click();
  await waitForContent(page);
}

async function openPreview(page, text) {
  await page.getByLabel('Tekst intencji').fill(text);
  await pressButton(page, 'Zobacz podgląd');
}

function overrideResponse(page, resource, overrides) {
  return page.route(`**/parishes/1/${resource}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

async function openHolyDayEve(page) {
  await page.clock.install({ time: '2027-01-05T14:00:00Z' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Znajdź Mszę na święto' }).scrollIntoViewIfNeeded();
}

test.beforeEach(({ page, api }) => storePriestSession(page, api));

captureQueryStates('parish-editor', EDITOR_PATH);
capturePath('parish-editor-forbidden', '/clergy-panel/parish/2');
capturePath('parish-editor-withdraw', EDITOR_PATH, (page) => pressButton(page, 'Wycofaj'));
capturePath('parish-editor-publish', `${EDITOR_PATH}/announcements/2027-01-24`);
capturePath('parish-editor-publish-incomplete', `${EDITOR_PATH}/announcements/2027-03-21`);

capturePath('parish-editor-intentions', `${EDITOR_PATH}?tab=intentions`);
capturePath('parish-editor-intentions-empty', `${EDITOR_PATH}?tab=intentions&date=2090-05-08`);
capturePath('parish-editor-intention', `${EDITOR_PATH}?tab=intentions`, (page) =>
  pressButton(page, /^\d+:\d\d/),
);
capturePath('parish-editor-intention-invalid', `${EDITOR_PATH}/intention`, (page) =>
  pressButton(page, 'Zapisz intencję'),
);
capturePath('parish-editor-intention-delete', `${EDITOR_PATH}?tab=intentions`, async (page) => {
  await pressButton(page, /^\d+:\d\d/);
  await pressButton(page, 'Usuń intencję');
  await page.getByText('Usunąć intencję?').waitFor();
});
capturePath('parish-editor-discard', `${EDITOR_PATH}/intention`, async (page) => {
  await page.getByLabel('Treść intencji').fill('Za parafian');
  await pressButton(page, 'Wstecz');
  await page.getByText('Odrzucić zmiany?').waitFor();
});
capturePath('parish-editor-paste', `${EDITOR_PATH}/paste`);
capturePath('parish-editor-preview', `${EDITOR_PATH}/paste`, (page) =>
  openPreview(page, PASTED_WEEK),
);
capturePath('parish-editor-preview-rejected', `${EDITOR_PATH}/paste`, (page) =>
  openPreview(page, `${PASTED_WEEK}\nod sąsiadów z ulicy Lipowej`),
);
capturePath('parish-editor-preview-failed', `${EDITOR_PATH}/paste`, async (page) => {
  await page.route('**/parishes/1/intentions', (route) => route.abort());
  await openPreview(page, PASTED_WEEK);
  await pressButton(page, 'Opublikuj intencje');
  await page.getByText('Brak Mszy').scrollIntoViewIfNeeded();
});

capturePath('parish-editor-hours', `${EDITOR_PATH}?tab=hours`);
capturePrepared(
  'parish-editor-hours-empty',
  `${EDITOR_PATH}?tab=hours`,
  (page) => overrideResponse(page, 'editable-content*', { days: [] }),
  (page) => page.getByText('Święto pojawi się').scrollIntoViewIfNeeded(),
);
capturePath('parish-editor-hours-calendar', `${EDITOR_PATH}?tab=hours`, (page) =>
  pressButton(page, 'Zmień lub odwołaj Msze'),
);
captureQueryStates('parish-editor-day', `${EDITOR_PATH}/hours/2027-12-24`);
capturePath('parish-editor-day-triduum', `${EDITOR_PATH}/hours/2027-03-27`);
capturePath('parish-editor-day-cancel', `${EDITOR_PATH}/hours/2027-12-24`, (page) =>
  pressButton(page, 'Odwołaj wszystkie Msze'),
);
capturePrepared(
  'parish-editor-day-restore',
  `${EDITOR_PATH}/hours/2027-12-24`,
  (page) => overrideResponse(page, 'hours/*', { hasOverride: true }),
  (page) => pressButton(page, 'Przywróć stały porządek'),
);
capturePrepared('parish-editor-day-no-mass', `${EDITOR_PATH}/hours/2027-12-14`, (page) =>
  overrideResponse(page, 'hours/*', { hasOverride: true, times: [] }),
);
capturePath('parish-editor-day-invalid', `${EDITOR_PATH}/hours/2027-12-24`, async (page) => {
  await pressButton(page, /^\d+:\d\d/);
  await page.getByRole('textbox', { name: 'Dopisek' }).fill('Roraty z udziałem dzieci');
  await page.getByRole('textbox', { name: 'Godzina' }).fill('25:70');
  await pressButton(page, 'Zapisz godziny');
  await page.getByText('Wpisz godzinę, np.').scrollIntoViewIfNeeded();
});
capturePath('parish-editor-day-conflict', `${EDITOR_PATH}/hours/2027-12-24`, async (page) => {
  await page.route('**/parishes/1/hours/*', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({
          status: 409,
          json: { code: 'conflict', message: 'The hours have changed.' },
        })
      : route.fallback(),
  );
  await pressButton(page, 'Zapisz godziny');
  await page.getByRole('dialog').waitFor();
});

captureScreen('holy-day-today', openHolyDayEve);
captureScreen('holy-day-eve-masses', async (page) => {
  await openHolyDayEve(page);
  await pressButton(page, 'Znajdź Mszę na święto');
  await page.getByRole('radio', { name: 'Wieczór wcześniej' }).click();
});
captureScreen('settings-parish-topic', async (page) => {
  await storeMyParish(page, 1);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Moja parafia' }).scrollIntoViewIfNeeded();
});
