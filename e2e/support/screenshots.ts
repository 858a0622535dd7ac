import AxeBuilder from '@axe-core/playwright';

import { expect, setOffline, test } from './fixtures';
import { findLayoutFaults } from './layoutAudit';
import { API_URL } from './servers';

const SETTLE_DELAY_MS = 600;
const MAX_FULL_HEIGHT = 2600;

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

/**
 * Saves `screenshots/<name>.<project>.png` once `openScreen` resolves, and audits the screen.
 * A screen that scrolls also gets `screenshots/full/<name>.<project>.png`.
 */
export function captureScreen(name, openScreen) {
  test(name, async ({ page, api, viewport }, { project }) => {
    const fileName = `${name}.${project.name.replace('screens-', '')}.png`;
    const isRegularPhone = viewport.height > 700;
    const insets = isRegularPhone ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 };
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await openScreen(page, api);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${fileName}` });

    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight > 0) {
      await page.setViewportSize({
        width: viewport.width,
        height: Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT),
      });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/full/${fileName}` });
    }
    expect.soft(await page.evaluate(findLayoutFaults)).toEqual([]);
    // Roles, names and contrast do not depend on the screen size.
    if (isRegularPhone) expect.soft(await findSeriousViolations(page)).toEqual([]);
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
