import AxeBuilder from '@axe-core/playwright';

import { expect, setOffline, test } from './fixtures';
import { findLayoutFaults } from './layoutAudit';
import { API_URL } from './servers';

const SETTLE_DELAY_MS = 400;
const MAX_FULL_HEIGHT = 2600;
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };
const MEDIUM_PHONE = { viewport: { width: 360, height: 780 }, insets: { top: 24, bottom: 16 } };
// The theme and the size change live, so one page load serves all four.
const VARIANTS = [
  { suffix: 'light', phone: REGULAR_PHONE, colorScheme: 'light' },
  { suffix: 'dark', phone: REGULAR_PHONE, colorScheme: 'dark' },
  { suffix: 'small-dark', phone: SMALL_PHONE, colorScheme: 'dark' },
  { suffix: 'small-light', phone: SMALL_PHONE, colorScheme: 'light', hasFullVersion: true },
];
const VARIANTS_BY_TEXT_SCALE = {
  1: VARIANTS,
  // The largest scale at which this phone keeps the regular layout.
  1.2: [{ suffix: 'medium-text', phone: MEDIUM_PHONE, colorScheme: 'light' }],
  2: [{ suffix: 'large-text', phone: SMALL_PHONE, colorScheme: 'light', hasFullVersion: true }],
};

export async function findSeriousViolations(page) {
  // A phone scrolls by touch, so its scroll views need no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

export async function waitForContent(page) {
  await expect(page.locator('[dir=auto]:visible').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Wczytywanie' })).toHaveCount(0);
}

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function emulatePhone(page, devTools, { viewport, insets }) {
  await page.setViewportSize(viewport);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Grows the viewport to the content, so lists render their rows, and short-screen layouts end. */
async function saveFullScreenshot(page, fileName) {
  if ((await page.evaluate(measureHiddenHeight)) === 0) return;
  // The second pass makes room for artwork that the taller viewport brings back.
  for (let passIndex = 0; passIndex < 2; passIndex += 1) {
    const { width, height } = page.viewportSize();
    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
    await page.waitForTimeout(SETTLE_DELAY_MS / 2);
  }
  await saveScreenshot(page, `full/${fileName}`);
}

/** Saves and audits `screenshots/<name>.<variant>.png` once `openScreen` resolves. */
export function captureScreen(name, openScreen) {
  test(name, async ({ page, api, textScale }) => {
    const variants = VARIANTS_BY_TEXT_SCALE[textScale];
    const devTools = await page.context().newCDPSession(page);
    await emulatePhone(page, devTools, variants[0].phone);
    // Without a request timeout, a loading state lasts through all the variants.
    await page.addInitScript(() =>
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
    );
    await openScreen(page, api);

    for (const { suffix, phone, colorScheme, hasFullVersion } of variants) {
      await emulatePhone(page, devTools, phone);
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${suffix}`);
      // Roles, names and contrast do not depend on the screen size.
      if (phone === REGULAR_PHONE)
        expect.soft(await findSeriousViolations(page), suffix).toEqual([]);
      if (hasFullVersion) await saveFullScreenshot(page, `${name}.${suffix}`);
      expect.soft(await findLayoutFaults(page, textScale), suffix).toEqual([]);
    }
  });
}

/** Captures the loaded screen at `path`, after the optional `interact`. */
export function capturePath(name, path, interact) {
  captureScreen(name, async (page, api) => {
    await page.goto(path);
    await waitForContent(page);
    await interact?.(page, api);
  });
}

/** Captures the screen at `path` as loaded, loading, failed, and offline with cached data. */
export function captureQueryStates(name, path) {
  capturePath(name, path);
  capturePath(`${name}-offline`, path, (page) => setOffline(page, true));

  captureScreen(`${name}-loading`, async (page) => {
    await page.route(`${API_URL}/**`, () => {});
    await page.goto(path);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
  });

  captureScreen(`${name}-error`, async (page) => {
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Spróbuj ponownie' }).first()).toBeVisible();
  });
}

/** Captures `path` after `prepare` has set up the page. */
export function capturePrepared(name, path, prepare, interact) {
  captureScreen(name, async (page) => {
    await prepare(page);
    await page.goto(path);
    await waitForContent(page);
    await interact?.(page);
  });
}

export function replaceItems(page, path, mapItems) {
  return page.route(`${API_URL}${path}*`, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, items: mapItems(body.items) } });
  });
}
