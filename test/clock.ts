/** Sets the clock to `instant`. Timers advance only in `waitFor`, `findBy*` or on request. */
export function setNow(instant) {
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  });
}
