import { focusManager, onlineManager } from '@tanstack/react-query';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setMyParishId } from '@/features/faithful/parishes';
import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { createMass, createParish, createSchedule, createStream } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { MyParishConfessionHours, MyParishContactCard } from './MyParishCards';
import { NextMassCard } from './NextMassCard';

function renderWithParish(card, responses) {
  setNow('2027-02-03T15:20:00Z');
  setMyParishId(1);
  mockParishApi(responses);
  return renderScreen(card);
}

test.each([NextMassCard, MyParishContactCard, MyParishConfessionHours])(
  '%p sends no request without a parish',
  async (card) => {
    await renderScreen(card);
    await screen.findByText('Pick a parish');

    expect(apiMock.history.get).toEqual([]);
  },
);

test('the next Mass skips past Masses and confession', async () => {
  const masses = [
    createMass({ time: '07:00' }),
    createMass({ time: '16:30', kind: 'confession' }),
    createMass({ time: '17:00' }),
  ];
  await renderWithParish(NextMassCard, { masses });

  expect(await screen.findByRole('button', { name: /Next Mass/ })).toHaveTextContent(
    /Today · in 40 min17:00$/,
  );
});

test('no Mass is called the next one while earlier hours are unpublished', async () => {
  const parishDays = [{ parishId: 1, date: '2027-02-03', status: 'unpublished' }];
  await renderWithParish(NextMassCard, {
    schedule: createSchedule([createMass({ date: '2027-02-07' })], { parishDays }),
  });

  expect(await screen.findByText('Today: the parish has not given its hours')).toBeOnTheScreen();
});

test('an unpublished Good Friday adds its note', async () => {
  const date = '2027-02-03';
  const feasts = [{ date, name: 'Wielki Piątek', isObligation: false, note: 'Nie ma Mszy.' }];
  const parishDays = [{ parishId: 1, date, status: 'unpublished' }];
  await renderWithParish(NextMassCard, { schedule: createSchedule([], { feasts, parishDays }) });

  expect(await screen.findByText(/^Today: .* Nie ma Mszy.$/)).toBeOnTheScreen();
});

test('a live stream opens from Today', async () => {
  const stream = createStream({ streamLiveNow: true });
  const parishes = [createParish({ streamUrl: stream.streamUrl })];
  const { onNavigate } = await renderWithParish(NextMassCard, { parishes, streams: [stream] });

  await fireEvent.press(await screen.findByText('Live'));

  expect(onNavigate).toHaveBeenCalledWith('StreamPlayer', { parishId: 1 });
});

test('the contact card offers Call', async () => {
  await renderWithParish(MyParishContactCard);

  expect(await screen.findByRole('button', { name: 'Call: Your parish office' })).toBeOnTheScreen();
});

test('confession hours show their time span', async () => {
  await renderWithParish(MyParishConfessionHours, {
    masses: [createMass({ kind: 'confession', time: '16:30', endTime: '17:00' })],
  });

  expect(await screen.findByText('16:30–17:00')).toBeOnTheScreen();
});

test('a parish without confession hours offers Call', async () => {
  await renderWithParish(MyParishConfessionHours);

  expect(
    await screen.findByRole('button', { name: 'Call: Ask about confession hours' }),
  ).toBeOnTheScreen();
});

test('the next Mass carries its stamp while the schedule cannot be confirmed', async () => {
  await renderWithParish(NextMassCard, { masses: [createMass({ time: '17:00' })] });
  await screen.findByText('17:00');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/^Last updated: today, 16:2/)).toBeOnTheScreen();
});

test('a resume on a later day requests the week from that day', async () => {
  await renderWithParish(NextMassCard, { masses: [createMass({ time: '17:00' })] });
  await screen.findByText('17:00');
  apiMock.resetHistory();
  jest.setSystemTime(new Date('2027-02-20T08:00:00Z'));

  await act(() => focusManager.onFocus());

  await waitFor(() =>
    expect(apiMock.history.get.find(({ url }) => url === '/mass-occurrences').params.from).toBe(
      '2027-02-20',
    ),
  );
});
