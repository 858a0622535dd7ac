import { fireEvent, screen } from '@testing-library/react-native';

import { setMyParishId } from '@/features/faithful/parishes';
import { setNow } from '@test/clock';
import { createIntention, createMass } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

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

test('a badge explains the camera icon of a streamed Mass', async () => {
  await openSection('Masses', { masses: [createMass({ isStreamed: true })] });

  expect(await screen.findByText('Stream: 18:00')).toBeOnTheScreen();
});

test('at large text, the Masses precede the address and the contacts', async () => {
  setWindow({ fontScale: 1.5 });
  await openSection('Masses', { masses: [createMass()] });
  await screen.findByText('18:00');

  const [first, second, third] = screen.getAllByText(/^18:00$|Lipowa|^Call$/);
  expect(first).toHaveTextContent('18:00');
  expect(second).toHaveTextContent(/Lipowa/);
  expect(third).toHaveTextContent('Call');
});

test('at large text, the change button keeps its word', async () => {
  setWindow({ fontScale: 1.5 });
  await openSection('Masses');

  expect(screen.getByRole('button', { name: 'Change parish' })).toHaveTextContent('Change');
});
