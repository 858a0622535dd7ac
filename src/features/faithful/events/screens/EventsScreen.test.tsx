import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createList } from '@test/apiMock';
import { setNow } from '@test/clock';
import { createEvent } from '@test/factories/news';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { EventsScreen } from './EventsScreen';

beforeEach(async () => {
  setNow('2027-02-05T18:00:00Z');
  const events = [
    createEvent({
      id: 1,
      title: 'Koncert',
      start: '2027-02-01T18:00:00Z',
      end: '2027-02-01T19:00:00Z',
    }),
    createEvent(),
    createEvent({
      id: 9,
      title: 'Wilno',
      type: 'pilgrimage',
      start: '2027-03-01T05:00:00Z',
      end: '2027-03-04T20:00:00Z',
    }),
  ];
  apiMock.onGet('/events').reply(200, createList(events));
  await renderScreen(EventsScreen);
  await screen.findByText('Wilno');
});

test('the list omits an event that has ended', () => {
  expect(screen.queryByText('Koncert')).toBeNull();
});

test('the list marks an event that is in progress', () => {
  expect(screen.getByRole('button', { name: /Rekolekcje.*In progress/ })).toBeOnTheScreen();
});

test('the type filter hides other types', async () => {
  await fireEvent.press(screen.getByRole('radio', { name: 'Retreat' }));

  expect(screen.queryByText('Wilno')).toBeNull();
  expect(screen.getByText('Rekolekcje dla małżeństw')).toBeOnTheScreen();
});

test('a type without events advises another type', async () => {
  await fireEvent.press(screen.getByRole('radio', { name: 'Formation' }));

  expect(screen.getByText(/^Choose another type/)).toBeOnTheScreen();
});

test('the calendar marks every day of a multi-day event', async () => {
  await fireEvent.press(screen.getByRole('radio', { name: 'Calendar' }));

  expect(screen.getAllByRole('radio', { name: /, [4-8] February, 1 event$/ })).toHaveLength(3);
});

test('a past month is requested by its dates', async () => {
  await fireEvent.press(screen.getByRole('radio', { name: 'Calendar' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  await screen.findByText('No events on this day');

  expect(apiMock.history.get.at(-1).params).toEqual({ from: '2027-01-01', to: '2027-01-31' });
});

test('a 320-point screen shows one week in place of the month', async () => {
  await act(() => setWindow({ width: 320 }));

  await fireEvent.press(screen.getByRole('radio', { name: 'Calendar' }));

  expect(screen.getAllByRole('radio', { name: /February/ })).toHaveLength(7);
});

test('a week marks the events of both its months', async () => {
  const newYearEvent = createEvent({ start: '2027-01-01T10:00:00Z', end: '2027-01-01T11:00:00Z' });
  apiMock
    .onGet('/events')
    .reply(({ params }) => [200, createList(params.from === '2027-01-01' ? [newYearEvent] : [])]);
  await act(() => setWindow({ width: 320 }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Calendar' }));

  for (let pressCount = 0; pressCount < 5; pressCount += 1)
    await fireEvent.press(screen.getByRole('button', { name: 'Previous week' }));

  expect(
    await screen.findByRole('radio', { name: 'Friday, 1 January, 1 event' }),
  ).toBeOnTheScreen();
});
