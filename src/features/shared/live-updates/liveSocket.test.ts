import { openLiveSocket } from './liveSocket';

const handlers = { onChange: jest.fn(), onReconnect: jest.fn() };
let sockets;

function measureReconnectDelay() {
  const closedAt = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    sockets.push({ url, close: jest.fn() });
    return sockets.at(-1);
  });
});

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

test('connects to /live on the origin of the API', () => {
  openLiveSocket(handlers);

  expect(sockets[0].url).toBe('wss://api.test/live');
});

test.each([
  ['{"resources":["articles","streams"]}', [['articles'], ['streams']]],
  ['<html>', []],
  ['{"resources":7}', []],
])('the message %s reports %j', (data, expectedCalls) => {
  openLiveSocket(handlers);

  sockets[0].onmessage({ data });

  expect(handlers.onChange.mock.calls).toEqual(expectedCalls);
});

test.each([
  [0, [1, 2, 4, 8, 16, 32, 60, 60]],
  [1, [2, 4, 8, 16, 32, 64, 120, 120]],
])('with a jitter of %d, the delays in seconds are %j', (jitter, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  openLiveSocket(handlers);

  expect(expectedDelays.map(() => measureReconnectDelay() / 1000)).toEqual(expectedDelays);
});

test('a stable connection resets the backoff', () => {
  openLiveSocket(handlers);
  Array.from({ length: 5 }, measureReconnectDelay);
  sockets.at(-1).onopen();
  jest.advanceTimersByTime(30_000);

  expect(measureReconnectDelay()).toBeLessThanOrEqual(2000);
});

test('only a reconnection reports missed changes', () => {
  openLiveSocket(handlers);
  sockets[0].onopen();
  measureReconnectDelay();
  sockets[1].onopen();

  expect(handlers.onReconnect).toHaveBeenCalledTimes(1);
});

test('closing cancels a pending reconnection', () => {
  const closeSocket = openLiveSocket(handlers);
  sockets[0].onclose();

  closeSocket();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
