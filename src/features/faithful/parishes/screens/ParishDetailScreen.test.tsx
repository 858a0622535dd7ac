import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { setNow } from '@test/clock';
import { createClergy, createMass, createParish, createSchedule } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { ParishDetailScreen } from './ParishDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const GOLD = { backgroundColor: '#ECB613' };
const SUNDAY_CELL = { column: 'sunday_schedule', text: '16.00 (18.00)' };
const listTexts = (pattern) => screen.getAllByText(pattern).map((text) => text.children.join(''));

async function renderDetail(responses) {
  setNow('2027-02-03T10:00:00Z');
  mockParishApi(responses);
  await renderScreen(ParishDetailScreen, { params: { parishId: 1 } });
}

test('Call dials the parish', async () => {
  await renderDetail({ masses: [createMass()] });

  await fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

  expect(openURL).toHaveBeenCalledWith('tel:840000001');
});

test('empty contact channels are hidden', async () => {
  await renderDetail({ parishes: [createParish({ phone: null, email: null, website: null })] });
  await screen.findByRole('button', { name: 'Navigate' });

  expect(screen.queryByRole('button', { name: /Call|E-mail|Website/ })).toBeNull();
});

test('a filial Mass stands under its church', async () => {
  await renderDetail({ masses: [createMass({ time: '16:00', churchName: 'Ulów' }), createMass()] });

  expect(await screen.findByTestId('mass-day-2027-02-03')).toHaveTextContent(/18:00Ulów16:00$/);
});

test('a cancelled day says that there is no Mass', async () => {
  const parishDays = [{ parishId: 1, date: '2027-02-04', status: 'cancelled' }];
  await renderDetail({ schedule: createSchedule([], { parishDays }) });

  expect(await screen.findByText('There is no Mass on this day.')).toBeOnTheScreen();
});

test('unparsed hours replace the empty days', async () => {
  const unparsedSchedules = [{ column: 'sunday_schedule', text: '16.00 (18.00)' }];
  await renderDetail({ parishes: [createParish({ unparsedSchedules })], masses: [createMass()] });

  expect(await screen.findByText('16.00 (18.00)')).toBeOnTheScreen();
  expect(screen.queryByText('No Mass is listed.')).toBeNull();
});

test('lists only its own clergy', async () => {
  await renderDetail({
    clergy: [createClergy(), createClergy({ id: 2, name: 'ks. Jan Obcy', parishId: 2 })],
  });

  expect(await screen.findByText('ks. Marek Zawilski')).toBeOnTheScreen();
  expect(screen.queryByText('ks. Jan Obcy')).toBeNull();
});

test('can become My Parish', async () => {
  await renderDetail();

  await fireEvent.press(await screen.findByRole('button', { name: 'Set as my parish' }));

  expect(screen.getByText('This is your parish')).toBeOnTheScreen();
});

test('an unknown parish is not found', async () => {
  await renderDetail({ parishes: [] });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('the schedule has a heading that names Masses', async () => {
  await renderDetail({ masses: [createMass()] });

  expect(await screen.findByRole('heading', { name: 'Mass times' })).toBeOnTheScreen();
});

test('a past Mass is unfilled and announced as past', async () => {
  await renderDetail({ masses: [createMass({ time: '07:30' })] });

  expect((await screen.findByLabelText('7:30, already past')).parent).toHaveStyle({
    backgroundColor: 'transparent',
  });
});

test('a past Mass offers no stream', async () => {
  await renderDetail({
    masses: ['07:30', '18:00'].map((time) => createMass({ time, isStreamed: true })),
  });

  expect(await screen.findByText('Stream: 18:00')).toBeOnTheScreen();
});

test('only the next Mass of the parish is gold', async () => {
  await renderDetail({ masses: [createMass({ time: '16:00', churchName: 'Ulów' }), createMass()] });

  expect((await screen.findByLabelText('16:00, next')).parent).toHaveStyle(GOLD);
  expect(screen.getByText('18:00').parent).not.toHaveStyle(GOLD);
});

test('no Mass is gold after an unpublished day', async () => {
  const parishDays = [{ parishId: 1, date: '2027-02-03', status: 'unpublished' }];
  await renderDetail({
    schedule: createSchedule([createMass({ date: '2027-02-04' })], { parishDays }),
  });

  expect((await screen.findByText('18:00')).parent).not.toHaveStyle(GOLD);
});

test('says when no Mass is left today', async () => {
  await renderDetail({ masses: [createMass({ time: '07:30' })] });

  expect(await screen.findByText('No more Masses today')).toBeOnTheScreen();
});

test.each([
  [
    'a filial Mass remains',
    { masses: [createMass({ time: '07:30' }), createMass({ churchName: 'Ulów' })] },
  ],
  ['the hours are unconfirmed', { masses: [createMass({ time: '07:30', isConfirmed: false })] }],
  [
    'some hours are verbatim',
    {
      masses: [createMass({ time: '07:30' })],
      parishes: [createParish({ unparsedSchedules: [SUNDAY_CELL] })],
    },
  ],
  [
    'the day is unpublished',
    {
      schedule: createSchedule([], {
        parishDays: [{ parishId: 1, date: '2027-02-03', status: 'unpublished' }],
      }),
    },
  ],
])('does not rule out a later Mass when %s', async (_, responses) => {
  await renderDetail(responses);

  expect(await screen.findByTestId('mass-day-2027-02-03')).not.toHaveTextContent(/No more Masses/);
});

test('the unconfirmed label precedes the times and their notes', async () => {
  await renderDetail({ masses: [createMass({ isConfirmed: false, note: 'suma' })] });

  expect(await screen.findByTestId('mass-day-2027-02-03')).toHaveTextContent(
    /Hours not confirmed18:0018:00 – suma$/,
  );
});

test('an unpublished Good Friday says that there is no Mass', async () => {
  const date = '2027-02-05';
  const feasts = [{ date, name: 'Wielki Piątek', isObligation: false, note: 'Nie ma Mszy.' }];
  const parishDays = [{ parishId: 1, date, status: 'unpublished' }];
  await renderDetail({ schedule: createSchedule([], { feasts, parishDays }) });

  expect(await screen.findByTestId(`mass-day-${date}`)).toHaveTextContent(
    /Nie ma Mszy.The parish has not given the time of the liturgy/,
  );
});

test('verbatim Sunday hours alone refer to the parish for the other days', async () => {
  await renderDetail({ parishes: [createParish({ unparsedSchedules: [SUNDAY_CELL] })] });

  expect(await screen.findByText('Ask the parish about the other days.')).toBeOnTheScreen();
});

test('verbatim hours for the whole week leave no other days', async () => {
  const unparsedSchedules = [SUNDAY_CELL, { column: 'weekday_schedule', text: '17 lub 18' }];
  await renderDetail({ parishes: [createParish({ unparsedSchedules })] });
  await screen.findByText('17 lub 18');

  expect(screen.queryByText('Ask the parish about the other days.')).toBeNull();
});

test('at large text, the Masses precede the deanery, the contacts and the button', async () => {
  setWindow({ fontScale: 1.5 });
  await renderDetail({ masses: [createMass()] });
  await screen.findByText('18:00');

  expect(listTexts(/^(18:00|.* deanery|Call|Set as my parish|Show on the map)$/)).toEqual([
    '18:00',
    'Tomaszów Lubelski · Tomaszów deanery',
    'Call',
    'Set as my parish',
    'Show on the map',
  ]);
});
