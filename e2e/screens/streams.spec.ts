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
capturePrepared('stream-player-saturday-evening', '/streams/1', async (page) => {
  await page.clock.install({ time: '2027-02-06T17:10:00Z' });
  await serveStreamPage(page);
  await replaceItems(page, '/streams', (streams) =>
    streams
      .filter(({ parishId }) => parishId === 1)
      .map((stream) => ({
        ...stream,
        streamLiveNow: true,
        currentMass: { ...stream.nextMass, date: '2027-02-06', time: '18:00' },
      })),
  );
});
