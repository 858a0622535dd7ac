import { capturePath, capturePrepared } from '../support/screenshots';
import { API_URL } from '../support/servers';

capturePath('more', '/more');
capturePrepared('unexpected-error', '/sacraments', (page) =>
  page.route(`${API_URL}/sacraments`, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 400 }),
  ),
);
