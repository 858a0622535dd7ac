import { expect, test } from '../support/fixtures';
import { storeMyParish } from '../support/parishes';
import { capturePath } from '../support/screenshots';

test.use({ locale: 'en-GB' });
test.beforeEach(({ page }) => storeMyParish(page, 1));

for (const path of ['', 'news', 'my-parish', 'find-mass', 'more', 'readings', 'settings']) {
  capturePath(`english-${path || 'today'}`, `/${path}`, (page) =>
    expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0),
  );
}
