import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { setNow } from '@test/clock';
import { createClergy, createMass, createParish, createSchedule } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { ParishDetailScreen } from './ParishDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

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
