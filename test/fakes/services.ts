import { createFakeCalendarService } from './calendar';
import { createFakeFileService } from './files';
import { createFakeLocationService } from './location';
import { FakeMapView } from './MapView';
import { createFakeNotificationService } from './notifications';
import { FakeWebView } from './WebView';

function createFakeAudioService() {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setRate: jest.fn(),
    release: jest.fn(),
  };
  const createPlayer = jest.fn(async () => player);
  const playingStatus = {
    isPlaying: true,
    isLoading: false,
    hasFailed: false,
    positionSeconds: 0,
    durationSeconds: 278,
  };
  const emitStatus = (status) => createPlayer.mock.lastCall[1]({ ...playingStatus, ...status });
  return { player, createPlayer, emitStatus };
}

function createFakeSecureStorageService() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
  };
}

export function createFakeServices() {
  return {
    audio: createFakeAudioService(),
    calendar: createFakeCalendarService(),
    display: { setColorScheme: jest.fn(), acquireWakeLock: jest.fn(() => jest.fn()) },
    files: createFakeFileService(),
    location: createFakeLocationService(),
    notifications: createFakeNotificationService(),
    printing: {
      printHtml: jest.fn(async () => undefined),
      createPdf: jest.fn(async () => 'file:///print.pdf'),
    },
    secureStorage: createFakeSecureStorageService(),
    sharing: {
      sharePdf: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    MapView: FakeMapView,
    WebView: FakeWebView,
  };
}
