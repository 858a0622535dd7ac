import { setMyParishId } from '@/features/faithful/parishes';
import { createMass } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { writeDay } from '@/features/faithful/day-bundles/dayFiles';
import { saveResolution } from '@/features/faithful/lectio/resolutionStore';
import { chooseSaint } from '@/features/faithful/saint/saintChoiceStore';
import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { createBundle, createSaint, mockBundles } from '@test/factories/liturgy';
import { createFakeServices } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';

import { TodayScreen } from './TodayScreen';

beforeEach(() => setNow('2027-02-03T15:20:00Z'));

test('shows the liturgical day with its colour in words', async () => {
  mockBundles([createBundle()]);
  await renderScreen(TodayScreen);

  expect(await screen.findByText('Środa IV tygodnia zwykłego')).toBeOnTheScreen();
  expect(screen.getByText('Green')).toBeOnTheScreen();
});

test('a warm launch shows the stored day before any response', async () => {
  const services = createFakeServices();
  await writeDay(services.files, { bundle: createBundle(), checkedAt: Date.now() });
  apiMock.onAny().reply(() => new Promise(() => {}));

  await renderScreen(TodayScreen, { services });

  expect(await screen.findByText('Środa IV tygodnia zwykłego')).toBeOnTheScreen();
});

test('moves to the next day at midnight in Warsaw', async () => {
  setNow('2027-02-03T22:59:00Z');
  mockBundles([createBundle(), createBundle({ date: '2027-02-04', name: 'Czwartek' })]);
  await renderScreen(TodayScreen);
  await screen.findByText('Środa IV tygodnia zwykłego');

  await act(() => jest.advanceTimersByTime(60_000));

  expect(await screen.findByText('Czwartek')).toBeOnTheScreen();
});

test('the Gospel card opens the readings', async () => {
  mockBundles([createBundle()]);
  const { onNavigate } = await renderScreen(TodayScreen);

  await fireEvent.press(await screen.findByText('READINGS · Mk 6, 1-6'));

  expect(onNavigate).toHaveBeenCalledWith('Readings', { date: '2027-02-03' });
});

test('shows No connection without a stored day', async () => {
  apiMock.onAny().networkError();
  await renderScreen(TodayScreen);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a chosen optional memorial gives the day its name and colour', async () => {
  mockBundles([createBundle({ saints: [createSaint()] })]);
  chooseSaint('2027-02-03', 'blaise');
  await renderScreen(TodayScreen);

  expect(await screen.findByText('Świętego Błażeja')).toBeOnTheScreen();
  expect(screen.getByText('Red')).toBeOnTheScreen();
});

test("last year's choice of the same saint leaves the weekday", async () => {
  mockBundles([createBundle({ saints: [createSaint()] })]);
  chooseSaint('2026-02-03', 'blaise');
  await renderScreen(TodayScreen);

  expect(await screen.findByText('Środa IV tygodnia zwykłego')).toBeOnTheScreen();
});

test("shows today's Lectio resolution", async () => {
  mockBundles([createBundle()]);
  await saveResolution('2027-02-03', 'Zadzwonię');
  await renderScreen(TodayScreen);

  expect(await screen.findByText('Zadzwonię')).toBeOnTheScreen();
});

test('the next Mass still shows when the day cannot be loaded', async () => {
  setMyParishId(1);
  mockParishApi({ masses: [createMass({ time: '17:00' })] });
  apiMock.onGet('/day-bundles').networkError();
  await renderScreen(TodayScreen);

  expect(await screen.findByText('17:00')).toBeOnTheScreen();
});
