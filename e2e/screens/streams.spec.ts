import { expect } from '../support/fixtures';
import { serveStreamPage } from '../support/parishes';
import { capturePrepared, captureQueryStates, replaceItems } from '../support/screenshots';

captureQueryStates('streams', '/streams');
capturePrepared('streams-empty', '/streams', (page) => replaceItems(page, '/streams', () => []));
capturePrepared('stream-player', '/streams/1', serveStreamPage);
capturePrepared('stream-player-expanded', '/streams/1', serveStreamPage, (page) =>
  page.getByRole('button', { name: 'Pełny ekran' }).click(),
);
capturePrepared(
  'stream-player-failed',
  '/streams/1',
  (page) => page.route('https://transmisja.example.org/**', (route) => route.abort()),
  (page) => expect(page.getByText('Transmisja niedostępna')).toBeVisible(),
);
