import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { createMass, createSchedule } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { FindMassScreen } from './FindMassScreen';

beforeEach(() => setNow('2027-02-03T15:20:00Z'));

const pressNearMe = async () =>
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Near me' }));
const listScheduleRequests = () =>
  apiMock.history.get.filter(({ url }) => url === '/mass-occurrences').map(({ params }) => params);

async function relaunchOffline(instant, params) {
  const { services, unmount } = await renderScreen(FindMassScreen);
  await screen.findByTestId('mass-result');
  await waitFor(() => expect(services.files.contents.size).toBe(2));
  await unmount();
  apiMock.reset();
  apiMock.onAny().networkError();
  jest.setSystemTime(new Date(instant));
  await renderScreen(FindMassScreen, { services, params });
}

test('counts down to the next Mass', async () => {
  mockParishApi({ masses: [createMass({ time: '17:00' })] });
  await renderScreen(FindMassScreen);

  expect(await screen.findByText('17:00 · in 40 min')).toBeOnTheScreen();
});

test('the stream badge names only the streamed Mass', async () => {
  mockParishApi({ masses: [createMass({ isStreamed: true }), createMass({ time: '20:00' })] });
  await renderScreen(FindMassScreen);

  expect(await screen.findByText('Stream: 18:00')).toBeOnTheScreen();
});

test('reads no location before Near me is pressed', async () => {
  mockParishApi({ masses: [createMass()] });
  const { services } = await renderScreen(FindMassScreen);
  await screen.findByText('18:00');

  expect(services.location.getPosition).not.toHaveBeenCalled();
});

test('a filial church without coordinates shows an approximate distance', async () => {
  mockParishApi({ masses: [createMass({ churchName: 'Ulów' })] });
  const { services } = await renderScreen(FindMassScreen);
  services.location.getPosition.mockResolvedValue({ position: { lat: 50.461, lng: 23.42 } });

  await pressNearMe();

  expect(await screen.findByText('about 1.2 km')).toBeOnTheScreen();
});

test.each([
  ['denied', 'Allow location'],
  ['unavailable', 'Retry'],
  ['blocked', 'Open settings'],
])('%s location explains the order and offers %s', async (failure, action) => {
  mockParishApi({ masses: [createMass()] });
  const { services } = await renderScreen(FindMassScreen);
  services.location.getPosition.mockResolvedValue({ failure });

  await pressNearMe();

  expect(await screen.findByText('The list is sorted alphabetically instead.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test.each([
  [true, 'Hours confirmed'],
  [false, 'Hours not confirmed'],
])('a linked feast with isConfirmed=%s says "%s"', async (isConfirmed, label) => {
  const date = '2028-01-06';
  const feasts = [{ date, name: 'Objawienie Pańskie', isObligation: true }];
  mockParishApi({
    schedule: createSchedule([createMass({ date, isConfirmed })], { feasts, endDate: date }),
  });

  await renderScreen(FindMassScreen, { params: { date } });

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(listScheduleRequests()).toContainEqual({ from: date, to: date });
});

test('a parish without Triduum hours offers Call', async () => {
  const parishDays = [{ parishId: 1, date: '2027-02-03', status: 'unpublished' }];
  mockParishApi({ schedule: createSchedule([], { parishDays }) });
  await renderScreen(FindMassScreen);

  expect(await screen.findByText('The parish has not given its hours.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test('requests the new week at midnight', async () => {
  setNow('2027-02-03T22:59:00Z');
  mockParishApi({ masses: [createMass({ date: '2027-02-04' })] });
  await renderScreen(FindMassScreen);
  await screen.findByText('18:00');

  await act(() => jest.advanceTimersByTime(60_000));

  await waitFor(() =>
    expect(listScheduleRequests().at(-1)).toEqual({ from: '2027-02-04', to: '2027-02-11' }),
  );
});

test('works offline seven days after the last download', async () => {
  mockParishApi({ masses: [createMass({ date: '2027-02-10', time: '19:00' })] });

  await relaunchOffline('2027-02-10T10:00:00Z');

  expect(await screen.findByText('19:00')).toBeOnTheScreen();
  expect(await screen.findByText(/Last updated: 3 February/)).toBeOnTheScreen();
});

test('names a date that the offline copy does not cover', async () => {
  mockParishApi({ masses: [createMass()] });

  await relaunchOffline('2027-02-09T10:00:00Z', { date: '2027-02-14' });

  expect(await screen.findByText('Hours not downloaded for: 14 February')).toBeOnTheScreen();
});

test('an expired offline copy shows No connection', async () => {
  mockParishApi({ masses: [createMass()] });

  await relaunchOffline('2027-02-11T10:00:00Z');

  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});

test('Good Friday says that there is no Mass', async () => {
  const date = '2027-02-03';
  const feasts = [{ date, name: 'Wielki Piątek', isObligation: false, note: 'Nie ma Mszy.' }];
  const parishDays = [{ parishId: 1, date, status: 'unpublished' }];
  mockParishApi({ schedule: createSchedule([], { feasts, parishDays }) });
  await renderScreen(FindMassScreen);

  expect(await screen.findByText('Nie ma Mszy.')).toBeOnTheScreen();
  expect(screen.getByText('The parish has not given the time of the liturgy.')).toBeOnTheScreen();
});

test.each([
  ['Gdańsk', 'No church found'],
  ['Jadwigi', 'No Masses found'],
])('without any Mass, a search for %s says "%s"', async (searchTerm, expectedTitle) => {
  mockParishApi();
  await renderScreen(FindMassScreen);
  await fireEvent.press(screen.getByRole('button', { name: 'Search for a church' }));

  await fireEvent.changeText(screen.getByLabelText('Town or patron'), searchTerm);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('at large text, the summary is only the Mass count', async () => {
  setWindow({ fontScale: 1.5 });
  mockParishApi({ masses: [createMass()] });
  await renderScreen(FindMassScreen);

  expect((await screen.findByText('1 Mass')).parent).toHaveTextContent('1 Mass');
});

test('at large text, the distance follows the times', async () => {
  setWindow({ fontScale: 1.5 });
  mockParishApi({ masses: [createMass()] });
  const { services } = await renderScreen(FindMassScreen);
  services.location.getPosition.mockResolvedValue({ position: { lat: 50.461, lng: 23.42 } });

  await pressNearMe();
  await screen.findByText('1.2 km');

  expect(screen.getByTestId('mass-result')).toHaveTextContent(/18:00.*1.2 km$/);
});
