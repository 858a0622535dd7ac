import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { apiMock } from '@test/apiMock';
import { createEvent } from '@test/factories/news';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { EventDetailScreen } from './EventDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function openEvent(fields = {}) {
  apiMock.onGet('/events/4').reply(200, createEvent(fields));
  const { services } = await renderScreen(EventDetailScreen, { params: { eventId: 4 } });
  await screen.findByText('Olszanka');
  return services.calendar;
}

test('Add to device calendar passes the event to the system form', async () => {
  const calendar = await openEvent();

  await fireEvent.press(screen.getByRole('button', { name: 'Add to device calendar' }));
  await screen.findByText('Added to your calendar');

  expect(calendar.addEvent).toHaveBeenCalledWith({
    title: 'Rekolekcje dla małżeństw',
    startDate: new Date('2027-02-05T16:00:00Z'),
    endDate: new Date('2027-02-07T13:00:00Z'),
    location: 'Olszanka',
    notes: 'Trzy dni modlitwy.',
  });
});

test('denied calendar access is explained', async () => {
  (await openEvent()).addEvent.mockResolvedValue('denied');

  await fireEvent.press(screen.getByRole('button', { name: 'Add to device calendar' }));

  expect(await screen.findByText(/^Allow calendar access/)).toBeOnTheScreen();
});

test.each([
  [{}, '50.5,23.3'],
  [{ lat: null, lng: null }, 'Olszanka'],
])('Navigate with %j leads to %s', async (fields, expectedDestination) => {
  await openEvent(fields);

  await fireEvent.press(screen.getByRole('button', { name: 'Navigate' }));

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(expectedDestination));
});

test("an event of a later server's type opens", async () => {
  await openEvent({ type: 'concert' });

  expect(screen.getByText('Rekolekcje dla małżeństw')).toBeOnTheScreen();
});

test.each([
  [844, 1],
  [400, 0],
])('the banner at height %d has %d drawings', async (height, expectedCount) => {
  setWindow({ height });

  await openEvent();

  expect(screen.queryAllByTestId('artwork')).toHaveLength(expectedCount);
});
