import { readFile } from 'node:fs/promises';

import {
  chooseOption,
  expect,
  getButton,
  getLink,
  previewImport,
  signIn,
  test,
} from '../support/admin';
import { storePriestSession } from '../support/clergy';

const PHOTO_PATH = 'assets/icon.png';
const AUDIO_PATH = 'dev/server/fixtures/data/sample_reading.mp3';
const PDF_PATH = 'dev/server/fixtures/data/sample_formation_material.pdf';
// Each created record has this word in its name, so that the other specs never see it.
const MARKER = 'Próbna';
const WORD_HTML = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><body>
  <h1>Program</h1>
  <p class=MsoNormal><b><span style="font-family:Calibri">Zapraszamy</span></b> wszystkich<o:p></o:p></p>
  <p class=MsoListParagraph style="mso-list:l0 level1 lfo1"><![if !supportLists]><span
    style="mso-list:Ignore">·<span>&nbsp;</span></span><![endif]>Msza</p>
  <p class=MsoListParagraph style="mso-list:l0 level1 lfo1"><![if !supportLists]><span
    style="mso-list:Ignore">·<span>&nbsp;</span></span><![endif]>Procesja</p></body></html>`;

async function submitForm(adminPage, buttonName = 'Zapisz') {
  await getButton(adminPage, buttonName).click();
  await expect(adminPage.locator('.tone-success[role=status]')).toBeVisible();
}

/** Submits the form, and reports how long the open app takes to show `appLocator`. */
async function expectLiveUpdate(adminPage, appLocator, buttonName) {
  const measureDelay = async () => {
    await adminPage.waitForResponse((response) => response.status() === 303);
    const savedAt = Date.now();
    await appLocator.waitFor();
    return Date.now() - savedAt;
  };
  await expect(appLocator).toBeHidden();
  const [delay] = await Promise.all([measureDelay(), submitForm(adminPage, buttonName)]);
  test.info().annotations.push({ type: 'update delay', description: `${delay} ms` });
}

async function deleteMarkedRecord(adminPage, key) {
  await adminPage.goto(`${key}/list?q=${MARKER}`);
  await getLink(adminPage, /^Usuń:/).click();
  await submitForm(adminPage, 'Usuń na stałe');
}

function pasteHtml(editor, html) {
  const clipboardData = new DataTransfer();
  clipboardData.setData('text/html', html);
  const options = { inputType: 'insertFromPaste', dataTransfer: clipboardData, bubbles: true };
  editor.dispatchEvent(new InputEvent('beforeinput', { ...options, cancelable: true }));
}

test.describe('parishes', () => {
  test.beforeEach(async ({ adminPage }) => {
    await signIn(adminPage, 'redaktor');
    await previewImport(adminPage, 'parishes', [
      'Wezwanie;Miejscowość;Adres;Szerokość geograficzna;Długość geograficzna;Msze w niedziele',
      `św. Idziego;Wólka ${MARKER};Rynek 1;50,5;23,4;8.10, 11.00`,
    ]);
  });
  test.afterEach(({ adminPage }) => deleteMarkedRecord(adminPage, 'parishes'));

  test('an imported parish appears in the open catalogue', async ({ adminPage, page }) => {
    await page.goto('/parishes');
    await page.getByRole('textbox').fill(MARKER);

    await expectLiveUpdate(adminPage, page.getByRole('button', { name: /Idziego/ }), 'Zastosuj');
  });

  test('a corrected Mass time appears on the open parish screen', async ({ adminPage, page }) => {
    await submitForm(adminPage, 'Zastosuj');
    await adminPage.goto(`parishes/list?q=${MARKER}`);
    await getLink(adminPage, /^Parafia św. Idziego/).click();
    await page.goto(`/parishes/${adminPage.url().split('/').pop()}`);
    await expect(page.getByText('8:10').first()).toBeVisible();

    await getLink(adminPage, '08:10').click();
    await adminPage.getByLabel('Godzina', { exact: true }).fill('8.45');

    await expectLiveUpdate(adminPage, page.getByText('8:45').first());
    await expect(page.getByText('8:10')).toHaveCount(0);
  });
});

test.describe('articles', () => {
  const getLatestBody = async (api) => (await (await api.get('/articles')).json()).items[0].body;

  test.beforeEach(async ({ adminPage }) => {
    await signIn(adminPage, 'redaktor');
    await adminPage.goto('articles/create');
    await adminPage.getByLabel('Tytuł', { exact: true }).fill(`${MARKER} relacja`);
    await adminPage.getByRole('textbox', { name: 'Tekst artykułu' }).click();
  });
  test.afterEach(({ adminPage }) => deleteMarkedRecord(adminPage, 'articles'));

  test('an article with a photo appears in the open news list', async ({
    adminPage,
    page,
    api,
  }) => {
    await page.goto('/news', { waitUntil: 'networkidle' });
    await adminPage.keyboard.type('Relacja z odpustu.');
    await adminPage.getByLabel('Zdjęcie główne').setInputFiles(PHOTO_PATH);
    const card = page.getByRole('button', { name: `${MARKER} relacja` });

    await expectLiveUpdate(adminPage, card);
    const { imageUrl } = (await (await api.get('/articles')).json()).items[0];
    await expect(card.locator(`img[src$="${imageUrl}"]`)).toHaveJSProperty('naturalWidth', 1024);
  });

  test('text pasted from Word keeps its heading, bold and list', async ({ adminPage, api }) => {
    await adminPage.locator('trix-editor').evaluate(pasteHtml, WORD_HTML);
    await expect(adminPage.locator('trix-editor')).toContainText('Procesja');

    await submitForm(adminPage);

    await expect
      .poll(() => getLatestBody(api))
      .toBe(
        '<h2>Program</h2><p><strong>Zapraszamy</strong> wszystkich</p><ul><li>Msza</li><li>Procesja</li></ul>',
      );
  });

  test('an embedded photo keeps its caption through a later edit', async ({ adminPage, api }) => {
    const chooserPromise = adminPage.waitForEvent('filechooser');
    await getButton(adminPage, 'Dodaj zdjęcie').click();
    await (await chooserPromise).setFiles(PHOTO_PATH);
    await adminPage.locator('trix-editor img[src^="/media/"]').click();
    await adminPage.getByPlaceholder('Dodaj podpis…').first().fill('Rozeta katedry');
    await adminPage.keyboard.press('Enter');
    await submitForm(adminPage);

    await getLink(adminPage, `${MARKER} relacja`).click();
    await expect(adminPage.locator('trix-editor figcaption')).toHaveText('Rozeta katedry');
    await submitForm(adminPage);

    await expect
      .poll(() => getLatestBody(api))
      .toMatch(
        /^<figure><img src="\/media\/\w+\.jpg"><figcaption>Rozeta katedry<\/figcaption><\/figure>$/,
      );
  });
});

test('uploaded audio plays on the open readings screen', async ({ adminPage, page }) => {
  await page.goto('/readings?date=2027-11-01');
  await expect(page.getByTestId('section-gospel')).toBeVisible();
  await signIn(adminPage, 'redaktor');
  await adminPage.goto('day?date=2027-11-01');
  await getLink(adminPage, 'Edytuj czytania i nagranie').click();
  await adminPage.getByLabel('Nagranie czytań').setInputFiles(AUDIO_PATH);

  await expectLiveUpdate(adminPage, page.getByRole('button', { name: 'Play' }));
  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();
});

test("an uploaded certificate downloads in its priest's panel", async ({
  adminPage,
  page,
  api,
}) => {
  await signIn(adminPage, 'kanclerz');
  await adminPage.goto('certificates/create');
  await adminPage.getByLabel('Nazwa').fill(`${MARKER} nominacja`);
  await chooseOption(adminPage, 'Duchowny', 'Marek Zawilski');
  await adminPage.getByLabel('Dokument').setInputFiles(PDF_PATH);
  await submitForm(adminPage);
  await storePriestSession(page, api);
  await page.goto('/clergy-panel/certificates');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: `${MARKER} nominacja` }).click();

  expect(await readFile(await (await downloadPromise).path())).toEqual(await readFile(PDF_PATH));
  await deleteMarkedRecord(adminPage, 'certificates');
});

test('the date picker fills its field in the Polish format', async ({ adminPage }) => {
  await signIn(adminPage, 'redaktor');
  await adminPage.goto('adoration/create?date=2027-02-03');

  await adminPage.getByLabel('Dzień').click();
  await adminPage.getByLabel('17.02.2027').click();

  await expect(adminPage.getByLabel('Dzień')).toHaveValue('17.02.2027');
});

test('an added row keeps its text after a refused save', async ({ adminPage }) => {
  await signIn(adminPage, 'redaktor');
  await adminPage.goto('overrides/create');
  await getButton(adminPage, 'Usuń pozycję').click();
  await getButton(adminPage, 'Dodaj godzinę').click();
  await adminPage.keyboard.type('25:00');

  await getButton(adminPage, 'Zapisz').click();

  await expect(adminPage.getByRole('alert')).toContainText('Pozycja 1, pole „Godzina”');
  await expect(adminPage.getByLabel('Godzina', { exact: true })).toHaveValue('25:00');
});
