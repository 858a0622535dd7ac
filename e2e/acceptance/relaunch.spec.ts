import { expect, test } from '../support/fixtures';

const TAB_PATHS = ['/articles', '/day-bundles', '/mass-occurrences', '/parishes'];

async function visitTabs(page) {
  const statuses = {};
  const recordStatus = (response) => {
    const request = response.request();
    if (request.resourceType() === 'xhr' && request.method() === 'GET')
      statuses[new URL(response.url()).pathname] = response.status();
  };
  page.on('response', recordStatus);
  await page.goto('/');
  for (const name of ['News', 'Find Mass']) await page.getByRole('tab', { name }).click();
  await expect.poll(() => Object.keys(statuses)).toEqual(expect.arrayContaining(TAB_PATHS));
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
  page.off('response', recordStatus);
  return statuses;
}

test('a relaunch with nothing changed gets only 304 responses', async ({ page, setSwitches }) => {
  // A stream that starts changes /parishes, and midnight changes the requested dates.
  await setSwitches({ frozenClock: true });
  await page.clock.install({ time: new Date().setUTCHours(10, 0, 0, 0) });
  await visitTabs(page);

  const statuses = await visitTabs(page);

  expect(Object.entries(statuses).filter(([, status]) => status !== 304)).toEqual([]);
});
