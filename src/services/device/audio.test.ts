import { setAudioModeAsync } from 'expo-audio';

import { audioService } from './audio';

const mockPlayer = {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  setActiveForLockScreen: jest.fn(),
  clearLockScreenControls: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  release: jest.fn(),
  remove: jest.fn(),
};
const onStatus = jest.fn();
let player;

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

function emitStatus(status) {
  mockPlayer.addListener.mock.lastCall[1]({
    isLoaded: true,
    playing: true,
    currentTime: 72,
    duration: 278,
    error: null,
    ...status,
  });
}

beforeEach(async () => {
  player = await audioService.createPlayer(
    { uri: 'file:///a.mp3', title: 'Środa', subtitle: 'Czytania' },
    onStatus,
  );
});

test('playback is configured for the lock screen', () => {
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, {
    title: 'Środa',
    artist: 'Czytania',
  });
});

test('an interruption is reported as a pause at the same position', () => {
  emitStatus({ playing: false });

  expect(onStatus.mock.lastCall[0]).toMatchObject({
    isPlaying: false,
    hasFailed: false,
    positionSeconds: 72,
  });
});

test('a playback error is reported as a failure', () => {
  emitStatus({ error: 'Source error' });

  expect(onStatus.mock.lastCall[0].hasFailed).toBe(true);
});

test('a failure outlasts the idle status that follows it on Android', () => {
  emitStatus({ error: 'Source error' });
  emitStatus({ isLoaded: false, playing: false });

  expect(onStatus.mock.lastCall[0]).toMatchObject({ hasFailed: true, isLoading: false });
});

test('a finished recording rewinds', () => {
  emitStatus({ didJustFinish: true });

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
});

test('release clears the lock-screen controls', () => {
  player.release();

  expect(mockPlayer.clearLockScreenControls).toHaveBeenCalled();
});

test('release frees the native player', () => {
  player.release();

  expect(mockPlayer.release).toHaveBeenCalled();
});
