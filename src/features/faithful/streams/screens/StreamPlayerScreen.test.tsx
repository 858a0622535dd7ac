import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { BackHandler } from 'react-native';

import { setNow } from '@test/clock';
import { createBundle, createFormulary, createSection, mockBundles } from '@test/factories/liturgy';
import { createIntention, createMass, createParish, createStream } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { StreamPlayerScreen } from './StreamPlayerScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const STREAM_URL = 'https://transmisja.example.org/1';
const PARISHES = [createParish({ streamUrl: STREAM_URL, sickCallPhone: '84 001 00 01' })];
const INTENTIONS = [
  { id: 1, date: '2027-02-03', time: '18:00', text: 'Za Annę' },
  { id: 2, date: '2027-02-03', time: '20:00', text: 'Za Jana' },
].map(createIntention);

async function renderPlayer(now = '2027-02-03T19:10:00Z') {
  setNow(now);
  mockBundles([
    createBundle({
      formularies: [createFormulary({ sections: [createSection({ text: 'Słowo na dziś' })] })],
    }),
  ]);
  const streams = [
    createStream({ streamLiveNow: true, currentMass: createMass({ time: '20:00' }) }),
  ];
  mockParishApi({ parishes: PARISHES, intentions: INTENTIONS, streams });
  const { services } = await renderScreen(StreamPlayerScreen, { params: { parishId: 1 } });
  return { services, webView: await screen.findByTestId('web-view') };
}

test('keeps the screen awake', async () => {
  const { services } = await renderPlayer();

  expect(services.display.acquireWakeLock).toHaveBeenCalledTimes(1);
});

test('shows only the intention of the streamed Mass', async () => {
  await renderPlayer();

  expect(await screen.findByText(/^Za /)).toHaveTextContent('Za Jana');
});

test('shows the readings in large type', async () => {
  await renderPlayer();

  expect(await screen.findByText('Słowo na dziś')).toHaveStyle({ fontSize: 23.75 });
});

test('dials the sick-call number', async () => {
  await renderPlayer();

  await fireEvent.press(screen.getByRole('button', { name: 'Call: Sick calls' }));

  expect(openURL).toHaveBeenCalledWith('tel:840010001');
});

test.each([
  ['a load error', (webView) => fireEvent(webView, 'error')],
  ['a player error', (webView) => fireEvent(webView, 'message', 'player-error')],
  ['a 10 s timeout', () => act(() => jest.advanceTimersByTime(10_000))],
])('%s shows Stream unavailable', async (_, causeFailure) => {
  const { webView } = await renderPlayer();

  await causeFailure(webView);

  expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
});

test('a failed stream opens in the browser', async () => {
  await fireEvent((await renderPlayer()).webView, 'error');

  await fireEvent.press(screen.getByRole('button', { name: 'Open in the browser' }));

  expect(openURL).toHaveBeenCalledWith(STREAM_URL);
});

test('Retry loads a failed stream again', async () => {
  await fireEvent((await renderPlayer()).webView, 'error');

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: STREAM_URL });
});

test('full screen does not reload the stream', async () => {
  const { webView } = await renderPlayer();

  await fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));

  expect(screen.getByTestId('web-view')).toBe(webView);
});

test('the end of the scheduled time does not close the player', async () => {
  const { webView } = await renderPlayer();
  await fireEvent(webView, 'ready');
  await screen.findByText('Za Jana');
  mockParishApi({ parishes: PARISHES, streams: [createStream()] });

  await act(() => jest.advanceTimersByTime(60_000));
  await waitFor(() => expect(screen.queryByText('Za Jana')).toBeNull());

  expect(screen.getByTestId('web-view')).toBe(webView);
});

test('a Mass that runs past midnight keeps the readings of its own date', async () => {
  await renderPlayer('2027-02-03T23:10:00Z');

  expect(await screen.findByText('Słowo na dziś')).toBeOnTheScreen();
});

test("Android's back button leaves full screen", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderPlayer();
  await fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));

  await act(() => addListener.mock.lastCall[1]());

  expect(screen.getByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
});

test('a Mass that outlasts its schedule keeps its readings', async () => {
  await fireEvent((await renderPlayer('2027-02-03T23:10:00Z')).webView, 'ready');
  await screen.findByText('Za Jana');
  mockParishApi({ parishes: PARISHES, streams: [createStream()] });

  await act(() => jest.advanceTimersByTime(60_000));
  await waitFor(() => expect(screen.queryByText('Za Jana')).toBeNull());

  expect(screen.getByText('Słowo na dziś')).toBeOnTheScreen();
});

async function renderChristmasEve() {
  setNow('2027-12-24T22:30:00Z');
  const sections = [createSection({ text: 'Słowo na noc' })];
  const night = createFormulary({
    id: 'night',
    massType: 'night',
    celebrationId: 'christmas',
    sections,
  });
  mockBundles([createBundle({ date: '2027-12-24', formularies: [createFormulary(), night] })]);
  const nextMass = createMass({ date: '2027-12-24', time: '24:00' });
  mockParishApi({ parishes: PARISHES, streams: [createStream({ nextMass })] });
  await renderScreen(StreamPlayerScreen, { params: { parishId: 1 } });
}

test('the midnight Mass of Christmas has the night readings', async () => {
  await renderChristmasEve();

  expect(await screen.findByText('Słowo na noc')).toBeOnTheScreen();
});

test('a stream that is not live says when it starts', async () => {
  await renderChristmasEve();

  expect(await screen.findByText('Next stream · Today, 24:00')).toBeOnTheScreen();
});
