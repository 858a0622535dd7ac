import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { createMass, createStream } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { StreamsScreen } from './StreamsScreen';

const SCHEDULED_STREAM = createStream({
  nextMass: createMass({ date: '2027-02-04', time: '20:00' }),
});
const LIVE_STREAM = createStream({ streamLiveNow: true });

beforeEach(() => setNow('2027-02-03T21:30:00Z'));

test('a stream still opens after its scheduled time', async () => {
  mockParishApi({ streams: [SCHEDULED_STREAM] });
  const { onNavigate } = await renderScreen(StreamsScreen);

  await fireEvent.press(await screen.findByText('Tomorrow, 20:00'));

  expect(onNavigate).toHaveBeenCalledWith('StreamPlayer', { parishId: 1 });
});

test('a stream becomes live without a manual refresh', async () => {
  mockParishApi({ streams: [SCHEDULED_STREAM] });
  await renderScreen(StreamsScreen);
  await screen.findByText('Scheduled');
  mockParishApi({ streams: [LIVE_STREAM] });

  await act(() => jest.advanceTimersByTime(60_000));

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('an old copy of the list is not live', async () => {
  mockParishApi({ streams: [LIVE_STREAM] });
  await renderScreen(StreamsScreen);
  await screen.findByText('Live');
  apiMock.onGet('/streams').networkError();

  jest.setSystemTime(new Date('2027-02-03T21:40:00Z'));
  await act(() => jest.advanceTimersByTime(60_000));

  expect(screen.queryByText('Live')).toBeNull();
});
