import { fireEvent, screen } from '@testing-library/react-native';

import { setMyParishId } from '@/features/faithful/parishes';
import { setNow } from '@test/clock';
import { createIntention } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { MyParishScreen } from './MyParishScreen';

const INTENTIONS = [
  { id: 1, date: '2027-02-01', time: '07:00', text: 'Za Annę' },
  { id: 2, date: '2027-02-03', time: '07:00', text: 'Za Jana' },
  { id: 3, date: '2027-02-08', time: '07:00', text: 'Za Zofię' },
].map(createIntention);

async function openSection(name, responses) {
  setNow('2027-02-03T15:20:00Z');
  setMyParishId(1);
  mockParishApi(responses);
  await renderScreen(MyParishScreen);
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

test('a fresh install leads to the catalogue in pick mode', async () => {
  const { onNavigate } = await renderScreen(MyParishScreen);

  await fireEvent.press(screen.getByRole('button', { name: 'Pick a parish' }));

  expect(onNavigate).toHaveBeenCalledWith('ParishCatalogue', { mode: 'pick' });
});

test('a removed parish asks for a new choice', async () => {
  setMyParishId(7);
  mockParishApi();
  await renderScreen(MyParishScreen);

  expect(await screen.findByText('Choose your parish')).toBeOnTheScreen();
});

test('intentions open on today', async () => {
  await openSection('Intentions', { intentions: INTENTIONS });

  expect(await screen.findByText(/^Za /)).toHaveTextContent('Za Jana');
});

test('the week starts on Monday', async () => {
  await openSection('Intentions', { intentions: INTENTIONS });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Monday, 1 February' }));

  expect(screen.getByText('Za Annę')).toBeOnTheScreen();
});

test('next week is reachable', async () => {
  await openSection('Intentions', { intentions: INTENTIONS });

  await fireEvent.press(await screen.findByRole('button', { name: 'Next week' }));

  expect(screen.getByText('Za Zofię')).toBeOnTheScreen();
});

test('shows the announcements', async () => {
  await openSection('Announcements', {
    announcements: [{ id: 1, parishId: 1, weekOf: '2027-01-31', body: 'Zapraszamy na nowennę.' }],
  });

  expect(await screen.findByText('Zapraszamy na nowennę.')).toBeOnTheScreen();
});
