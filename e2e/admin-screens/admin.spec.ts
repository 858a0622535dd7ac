import { expect, getButton, getLink, previewImport, signIn, test } from '../support/admin';
import { findSeriousViolations } from '../support/screenshots';

const RECORD_VIEWS = `articles events readings reflections adoration celebrations transfers prayers
  saints lectio explanations sacraments confession parishes mass-times overrides churches intentions
  announcements clergy obligations certificates retreats formation notices cash accounts`.split(
  /\s+/,
);
const OTHER_PAGES = {
  dashboard: '',
  day: 'day?date=2027-01-21',
  diocese: 'diocese/edit?pk=1',
  'schedule-cells': 'schedule-cells/list',
  registrations: 'registrations/list',
  'registrations-create': 'registrations/create',
  'paste-intentions': 'paste-intentions',
  imports: 'imports',
  'import-upload': 'imports/parishes',
  push: 'push/list',
  mail: 'mail/list',
  invitations: 'invitations',
  audit: 'audit/list',
  usage: 'usage',
  'search-empty': 'articles/list?q=xyz',
  'not-found': 'articles/edit?pk=0',
  'password-reset': 'password-reset',
};
const RAW_VALUE = /\b(?:[a-z]+_[a-z0-9_]+|None|True|False)\b|#\d+/g;

async function capturePage(page, name) {
  await page.waitForLoadState();
  await page.screenshot({
    path: `screenshots/admin/${name}.png`,
    fullPage: true,
    style: '.form-actions { position: static !important }',
  });
  expect.soft((await page.locator('body').innerText()).match(RAW_VALUE), name).toBeNull();
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
}

test('sign-in', async ({ adminPage: page }) => {
  await signIn(page, 'nieznany');
  await capturePage(page, 'sign-in-error');
});

test('restricted role', async ({ adminPage: page }) => {
  await signIn(page, 'ekonom');
  await page.goto('');
  await capturePage(page, 'dashboard-bursar');
  await page.goto('clergy/list');
  await capturePage(page, 'forbidden');
});

test.describe('administrator', () => {
  test.beforeEach(({ adminPage }) => signIn(adminPage, 'admin'));

  for (const key of RECORD_VIEWS) {
    test(key, async ({ adminPage: page }) => {
      await page.goto(`${key}/list`);
      await capturePage(page, `${key}-list`);
      await getLink(page, /^Edytuj:/).click();
      await capturePage(page, `${key}-edit`);
      await page.goto(`${key}/create`);
      await capturePage(page, `${key}-create`);
    });
  }

  for (const [name, path] of Object.entries(OTHER_PAGES)) {
    test(name, async ({ adminPage: page }) => {
      await page.goto(path);
      await capturePage(page, name);
    });
  }

  test('parish page', async ({ adminPage: page }) => {
    await page.goto('parishes/list?q=tomaszow+jadwigi');
    await getLink(page, /^Parafia św. Jadwigi/).click();
    await capturePage(page, 'parish');
    await getLink(page, 'Edytuj dane').click();
    await getLink(page, 'Usuń wpis').click();
    await capturePage(page, 'parish-delete');
  });

  test('blocked deletion', async ({ adminPage: page }) => {
    await page.goto('clergy/list?q=marek+zawilski');
    await getLink(page, /^Usuń:/).click();
    await capturePage(page, 'clergy-delete');
  });

  test('form errors', async ({ adminPage: page }) => {
    await page.goto('events/create');
    await page.getByLabel('Początek').fill('31.02.2027 10:00');
    await getButton(page, 'Zapisz').click();
    await expect(page.getByLabel('Początek')).toHaveAccessibleDescription(/istniejącą datę/);
    await capturePage(page, 'form-errors');
    await page.getByLabel('Koniec').click();
    await capturePage(page, 'date-picker');
  });

  test('lost file', async ({ adminPage: page }) => {
    await page.goto('certificates/create');
    await page
      .locator('[type=file]')
      .setInputFiles('dev/server/fixtures/data/sample_certificate.pdf');
    await getButton(page, 'Zapisz').click();
    await expect(page.getByRole('alert')).toContainText('Wybierz plik ponownie');
    await capturePage(page, 'form-lost-file');
  });

  test('import preview', async ({ adminPage: page }) => {
    await previewImport(page, 'parishes', [
      'Wezwanie;Miejscowość;Adres;Szerokość geograficzna;Długość geograficzna;Msze w niedziele;Uwagi',
      'św. Rocha;Wólka Nowa;Wólka Nowa 1;50,5;23,4;8.00, 11.00;',
      'św. Zofii;Wólka Stara;Wólka Stara 2;50,6;23,5;16.00 (18.00);',
      'św. Idziego;Wólka Mała;Wólka Mała 3;brak;23,6;9.00;',
    ]);
    await expect(getButton(page, 'Zastosuj')).toBeVisible();
    await capturePage(page, 'import-preview');
  });
});

test('pasted intentions', async ({ adminPage: page }) => {
  const text =
    '1 lutego 2027\n7.00 + Helenę Wronę\n9.00 za parafian\n2 lutego – Ofiarowanie Pańskie\n17.00 + Leona';
  await signIn(page, 'redaktor');
  await page.goto('paste-intentions?parish_id=1');
  await capturePage(page, 'paste-intentions');
  await page.getByLabel('Tekst intencji').fill(`${text}\nod sąsiadów`);
  await getButton(page, 'Zobacz podgląd').click();
  await capturePage(page, 'paste-intentions-rejected');
  await page.getByLabel('Tekst intencji').fill(text);
  await getButton(page, 'Odśwież podgląd').click();
  await expect(getButton(page, 'Opublikuj intencje')).toBeVisible();
  await capturePage(page, 'paste-intentions-preview');
});
