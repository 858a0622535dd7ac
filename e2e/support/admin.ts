import { PRIEST_CREDENTIALS } from './clergy';
import { test as base, expect } from './fixtures';
import { API_URL } from './servers';

export const test = base.extend({
  /** A desktop page on the admin. An uncaught error or a request to another host fails the test. */
  adminPage: async ({ browser }, provide) => {
    const context = await browser.newContext({
      baseURL: `${API_URL}/admin/`,
      viewport: { width: 1366, height: 800 },
    });
    const page = await context.newPage();
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== API_URL) faults.push(request.url());
    });
    await provide(page);
    await context.close();
    expect(faults).toEqual([]);
  },
});

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getLink = (page, name) => page.getByRole('link', { name }).first();

export async function signIn(page, login) {
  await page.goto('login?next=/admin/imports');
  await page.getByLabel('Login').fill(login);
  await page.getByLabel('Hasło').fill(PRIEST_CREDENTIALS.password);
  await getButton(page, 'Zaloguj się').click();
  await page.waitForLoadState();
}

export async function chooseOption(page, label, term) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('searchbox', { name: 'Szukaj na liście' }).fill(term);
  await expect(page.getByRole('listbox').getByRole('option').first()).toContainText(term);
  await page.keyboard.press('Enter');
}

export async function previewImport(page, kind, lines) {
  await page.goto(`imports/${kind}`);
  await page.getByLabel('Plik XLSX albo CSV').setInputFiles({
    name: 'import.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await getButton(page, 'Pokaż podgląd').click();
}

export { expect };
