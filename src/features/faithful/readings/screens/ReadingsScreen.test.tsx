import { chooseSaint } from '@/features/faithful/saint/saintChoiceStore';
import { setNow } from '@test/clock';
import { pressButton } from '@test/interactions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import {
  createBundle,
  createFormulary,
  createPassage,
  createSaint,
  createSection,
  mockBundles,
} from '@test/factories/liturgy';
import { renderScreen } from '@test/renderScreen';

import { getSpokenText } from '../passageText';
import { ReadingsScreen } from './ReadingsScreen';

jest.mock('../passageText', () => {
  const actual = jest.requireActual('../passageText');
  return { ...actual, getSpokenText: jest.fn(actual.getSpokenText) };
});

function renderReadings(date = '2027-02-03') {
  return renderScreen(ReadingsScreen, { params: { date } });
}

function renderFormulary(overrides) {
  mockBundles([createBundle({ formularies: [createFormulary(overrides)] })]);
  return renderReadings();
}

async function startPlayback() {
  const view = await renderFormulary({ audioUrl: '/media/day.mp3' });
  await pressButton('Play');
  await waitFor(() => expect(view.services.audio.player.play).toHaveBeenCalled());
  await act(() => view.services.audio.emitStatus({}));
  return { ...view.services.audio, unmount: view.unmount };
}

test('opens on the primary formulary when it is not the first', async () => {
  const saintFormulary = createFormulary({
    id: 'saint',
    title: 'Św. Błażeja',
    sections: [createSection({ text: 'Idźcie' })],
  });
  mockBundles([
    createBundle({ formularies: [createFormulary(), saintFormulary], primaryFormularyId: 'saint' }),
  ]);
  await renderReadings();

  expect(await screen.findByText('Idźcie')).toBeOnTheScreen();
});

test('alternatives of two sections are selected independently by reference', async () => {
  await renderFormulary({
    sections: [
      createSection({
        kind: 'first_reading',
        reference: 'Mi 5, 1-4a',
        text: 'Micheasz',
        alternatives: [createPassage({ reference: 'Rz 8, 28-30' })],
      }),
      createSection({
        reference: 'Mt 1, 1-16. 18-23',
        alternatives: [createPassage({ reference: 'Mt 1, 18-23', text: 'Krótsza' })],
      }),
    ],
  });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Mt 1, 18-23' }));

  expect(screen.getByText('Krótsza')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Mi 5, 1-4a' })).toBeChecked();
});

test("a psalm's screen-reader label holds only the words", async () => {
  await renderFormulary({
    sections: [
      createSection({
        kind: 'psalm',
        text: '1 Śpiewajcie, pola, †\nwtórujcie, rzeki, *\n2a bo Pan pamięta.',
      }),
    ],
  });

  expect(
    await screen.findByLabelText('Śpiewajcie, pola, wtórujcie, rzeki, bo Pan pamięta.'),
  ).toBeOnTheScreen();
});

test('the next day replaces the name, colour, readings and audio together', async () => {
  const annunciation = createFormulary({
    id: 'annunciation',
    celebrationName: 'Zwiastowanie Pańskie',
    color: 'white',
    audioUrl: '/media/annunciation.mp3',
    sections: [createSection({ text: 'Gabriel' })],
  });
  mockBundles([
    createBundle({
      date: '2027-04-04',
      formularies: [createFormulary({ audioUrl: '/media/sunday.mp3' })],
    }),
    createBundle({ date: '2027-04-05', formularies: [annunciation] }),
  ]);
  const { services } = await renderReadings('2027-04-04');
  await pressButton('Play');

  await pressButton('Next day');
  await screen.findByText('Zwiastowanie Pańskie');
  await pressButton('Play');

  expect(screen.getByText('White')).toBeOnTheScreen();
  expect(screen.getByText('Gabriel')).toBeOnTheScreen();
  expect(services.audio.createPlayer.mock.lastCall[0].uri).toBe(
    'https://api.test/media/annunciation.mp3',
  );
});

test('a day without readings says that they are not published', async () => {
  await renderFormulary({ sections: [] });

  expect(await screen.findByText('Readings not published')).toBeOnTheScreen();
});

test('a day that is not stored shows Not downloaded when offline', async () => {
  apiMock.onAny().networkError();
  await renderReadings();

  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
});

test('the reading size enlarges Scripture', async () => {
  await renderFormulary();
  await pressButton('Reading size');

  await pressButton('Reading size: more');

  expect(screen.getByText('Tekst Ewangelii', { includeHiddenElements: true })).toHaveStyle({
    lineHeight: 33,
  });
});

test('keeps the display awake', async () => {
  const { services } = await renderFormulary();

  expect(services.display.acquireWakeLock).toHaveBeenCalledTimes(1);
});

test('a formulary without audio has no player', async () => {
  await renderFormulary();
  await screen.findByText('Tekst Ewangelii');

  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('the speed button cycles from 0.75 to 1.5', async () => {
  const { player } = await startPlayback();

  for (const label of ['Speed 1×', 'Speed 1.25×', 'Speed 1.5×', 'Speed 0.75×'])
    await pressButton(label);

  expect(player.setRate.mock.calls.flat()).toEqual([1, 1.25, 1.5, 0.75, 1]);
});

test('the seek bar moves playback', async () => {
  const { player } = await startPlayback();

  await fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 72);

  expect(player.seekTo).toHaveBeenCalledWith(72);
});

test('a playback tick does not re-render the reading text', async () => {
  const { emitStatus } = await startPlayback();
  expect(getSpokenText).toHaveBeenCalled();
  getSpokenText.mockClear();

  await act(() => emitStatus({ positionSeconds: 72 }));

  expect(screen.getByText('1:12')).toBeOnTheScreen();
  expect(getSpokenText).not.toHaveBeenCalled();
});

test('Play loads the recording again after a failure', async () => {
  const { emitStatus, createPlayer } = await startPlayback();
  await act(() => emitStatus({ hasFailed: true }));

  await pressButton('Play');

  expect(createPlayer).toHaveBeenCalledTimes(2);
});

test('leaving the screen releases the player', async () => {
  const { player, unmount } = await startPlayback();

  await unmount();

  expect(player.release).toHaveBeenCalledTimes(1);
});

test("a chosen memorial gives its name and colour to the weekday's readings", async () => {
  mockBundles([createBundle({ saints: [createSaint()] })]);
  chooseSaint('2027-02-03', 'blaise');
  await renderReadings();

  expect(await screen.findByText('Świętego Błażeja')).toBeOnTheScreen();
  expect(screen.getByText('Red')).toBeOnTheScreen();
  expect(screen.getByText('Tekst Ewangelii')).toBeOnTheScreen();
});

test("readings left open past midnight offer today's", async () => {
  setNow('2027-02-03T22:59:59Z');
  const formularies = [createFormulary({ celebrationName: 'Czwartek' })];
  mockBundles([createBundle(), createBundle({ date: '2027-02-04', formularies })]);
  await renderReadings();
  await act(() => jest.advanceTimersByTime(1_000));

  await pressButton('Show today');

  expect(await screen.findByText('Czwartek')).toBeOnTheScreen();
});

test('an open sheet hides the readings from screen readers', async () => {
  await renderFormulary();

  await pressButton('Reading size');

  expect(screen.getByText('Tekst Ewangelii', { includeHiddenElements: true })).not.toBeVisible();
});
