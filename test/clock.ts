/** Sets the clock to `instant`. Timers keep running, and `jest.advanceTimersByTime` works too. */
export function setNow(instant) {
  jest.useFakeTimers({
    now: new Date(instant),
    advanceTimers: true,
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  });
}
