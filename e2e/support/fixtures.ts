import { test as base, expect } from '@playwright/test';

import { API_URL } from './servers';

export const test = base.extend({
  textScale: [1, { option: true }],

  /** Fails the test on an uncaught error in the page. */
  page: async ({ page, textScale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    if (textScale !== 1) {
      const settings = JSON.stringify({ version: 1, state: { textScale } });
      await page.addInitScript(
        (value) => window === top && (localStorage.settings ??= value),
        settings,
      );
    }
    await provide(page);
    expect(pageErrors).toEqual([]);
  },

  api: async ({ playwright }, provide) => {
    const api = await playwright.request.newContext({ baseURL: API_URL });
    await provide(api);
    await api.dispose();
  },

  /** Sets the dev server's fault switches until the test ends. They affect every open page. */
  setSwitches: async ({ api }, provide) => {
    await provide((data) => api.put('/dev/switches', { data }));
    await api.put('/dev/switches', { data: {} });
  },
});

export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo listens to this event, which Chromium's emulation does not always send.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

export { expect };
