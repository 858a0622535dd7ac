export const PRIEST_CREDENTIALS = { login: 'm.zawilski', password: 'rozeta-dev-haslo' };

/** Signs the test priest in through the API, and hands the session to every page load. */
export async function storePriestSession(page, api) {
  const response = await api.post('/auth/login', { data: PRIEST_CREDENTIALS });
  await page.addInitScript(
    (value) => window === top && (sessionStorage.clergySession = value),
    await response.text(),
  );
}

export async function submitSignIn(page, overrides) {
  const { login, password } = { ...PRIEST_CREDENTIALS, ...overrides };
  await page.locator('[autocomplete=username]').fill(login);
  await page.locator('[autocomplete=current-password]').fill(password);
  await page.keyboard.press('Enter');
}
