import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { i18n } from '@/i18n';

import { SilenceTimer } from './SilenceTimer';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

beforeEach(async () => {
  await i18n.changeLanguage('en');
  jest.useFakeTimers();
  await render(<SilenceTimer />);
});

test('counts the time during which a locked phone ran no timers', async () => {
  await pressButton('Start');

  jest.setSystemTime(Date.now() + 180_000);
  await advanceSeconds(1);

  expect(screen.getByRole('timer')).toHaveTextContent('1:59');
});

test('a pause does not count', async () => {
  await pressButton('Start');
  await advanceSeconds(10);
  await pressButton('Pause');
  await advanceSeconds(60);

  await pressButton('Start');
  await advanceSeconds(5);

  expect(screen.getByRole('timer')).toHaveTextContent('4:45');
});

test('ends with one vibration and a message', async () => {
  await pressButton('Start');

  await advanceSeconds(310);

  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
});

test.each([
  ['less', '1:00'],
  ['more', '10:00'],
])('pressing "%s" stops at %s', async (direction, expectedTime) => {
  for (let count = 0; count < 7; count += 1) await pressButton(`Length of silence: ${direction}`);

  expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
});
