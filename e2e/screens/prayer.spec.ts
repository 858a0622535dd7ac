import { storeMyParish } from '../support/parishes';
import {
  capturePath,
  capturePrepared,
  captureQueryStates,
  captureScreen,
  replaceItems,
  waitForContent,
} from '../support/screenshots';
import { API_URL } from '../support/servers';

// The fixtures have no reflection or adoration entry this far ahead.
const EMPTY_DATE = '2090-01-10';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function advanceSteps(page, stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressButton(page, /^(Dalej|Następne)/);
}

async function writeResolution(page) {
  await page
    .getByRole('textbox')
    .fill('Zadzwonię wieczorem do cioci Marysi i wysłucham jej bez pośpiechu.');
}

function overrideFormularies(page, overrides) {
  return replaceItems(page, '/day-bundles', (bundles) =>
    bundles.map((bundle) => ({
      ...bundle,
      formularies: bundle.formularies.map((formulary) => ({ ...formulary, ...overrides })),
    })),
  );
}

captureQueryStates('lectio', '/lectio?date=2027-02-03');
capturePrepared(
  'lectio-no-gospel',
  '/lectio',
  (page) => overrideFormularies(page, { sections: [] }),
  (page) => page.getByText('Możesz modlić się').waitFor(),
);
capturePath('lectio-meditation', '/lectio', (page) => advanceSteps(page, 1));
capturePath('lectio-prayer', '/lectio', (page) => advanceSteps(page, 2));
capturePath('lectio-silence', '/lectio', (page) => advanceSteps(page, 3));
for (const [name, elapsedTime] of Object.entries({ running: '02:48', finished: '05:00' })) {
  captureScreen(`lectio-silence-${name}`, async (page) => {
    await page.clock.install();
    await page.goto('/lectio');
    await advanceSteps(page, 3);
    await pressButton(page, 'Start');
    await page.clock.fastForward(elapsedTime);
  });
}
capturePath('lectio-resolution', '/lectio?step=resolution', writeResolution);
capturePath('resolutions-empty', '/resolutions');
capturePath('resolutions', '/lectio?step=resolution', async (page) => {
  await writeResolution(page);
  await pressButton(page, 'Wcześniejsze postanowienia');
});
capturePath('today-resolution', '/lectio?step=resolution', async (page) => {
  await writeResolution(page);
  await pressButton(page, 'Zakończ');
});

captureQueryStates('saint', '/saint?date=2027-01-02');
capturePath('saint-options', '/saint?date=2027-02-03');
capturePath('saint-chosen', '/saint?date=2027-02-03', (page) => pressButton(page, 'Błażej'));
capturePath('saint-chooser', '/saint?date=2027-02-03', async (page) => {
  await pressButton(page, 'Błażej');
  await pressButton(page, 'Zmień');
});
capturePath('saint-empty', '/saint?date=2027-02-04');

captureQueryStates('reflection', '/reflection');
capturePath('reflection-empty', `/reflection?date=${EMPTY_DATE}`);
captureQueryStates('explanations', '/explanations');
capturePath('explanations-no-match', '/explanations', (page) =>
  page.getByRole('textbox').fill('lewiatan'),
);
capturePath('explanation', '/explanations/1');
capturePath('explanation-missing', '/explanations/999');

captureQueryStates('liturgy-helper', '/liturgy-helper?date=2027-02-03');
capturePrepared(
  'liturgy-helper-unpublished',
  '/liturgy-helper',
  (page) => overrideFormularies(page, { massIntro: '', prayersOfFaithful: [] }),
  (page) => page.getByText('Teksty w przygotowaniu').waitFor(),
);
capturePath('liturgy-helper-good-friday', '/liturgy-helper?date=2027-03-26');

captureQueryStates('calendar', '/calendar');
capturePath('calendar-february', '/calendar?date=2027-02-03');
capturePath('calendar-day', '/calendar/day?date=2027-03-28');
captureQueryStates('adoration', '/adoration');
capturePath('adoration-empty', `/adoration?date=${EMPTY_DATE}`);

captureQueryStates('sacraments', '/sacraments');
captureScreen('sacrament', async (page) => {
  await storeMyParish(page, 1);
  await page.goto('/sacraments/baptism');
  await waitForContent(page);
});
capturePath('sacrament-documents', '/sacraments/marriage', (page) =>
  page.getByRole('checkbox').first().click(),
);
capturePath('sacrament-anointing', '/sacraments/anointing');

captureQueryStates('confession', '/confession');
for (const [name, stepCount] of Object.entries({ examination: 0, tips: 8, hours: 9 })) {
  capturePath(`confession-${name}`, '/confession', async (page) => {
    await advanceSteps(page, 4);
    await page.getByRole('checkbox').first().click();
    await advanceSteps(page, stepCount);
  });
}

captureScreen('confession-parish-hours', async (page) => {
  await storeMyParish(page, 1);
  await page.goto('/confession');
  await advanceSteps(page, 13);
  await waitForContent(page);
});

for (const name of ['explanations', 'sacraments', 'confession']) {
  captureScreen(`${name}-empty`, async (page) => {
    await page.route(`${API_URL}/{explanations,sacraments,conscience-steps}`, (route) =>
      route.fulfill({
        json: { items: [], updatedAt: '2027-02-03T07:15:00Z' },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    );
    await page.goto(`/${name}`);
    await waitForContent(page);
  });
}
