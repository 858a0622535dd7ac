import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { apiMock, createList } from '@test/apiMock';
import { createContact, mockPanelApi, setSession } from '@test/factories/clergyPanel';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { AddressBookScreen } from './AddressBookScreen';
import { NameDaysScreen } from './NameDaysScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

beforeEach(() => {
  setSession();
  mockPanelApi();
});

test('the address book is searchable without Polish letters', async () => {
  apiMock
    .onGet('/clergy')
    .reply(200, createList([createContact(), createContact({ id: 3, name: 'Paweł Nowak' })]));
  await renderScreen(AddressBookScreen);

  await fireEvent.changeText(screen.getByLabelText('Name or parish'), 'zak lukasz');

  expect(await screen.findByText('Łukasz Żak')).toBeOnTheScreen();
  expect(screen.queryByText('Paweł Nowak')).toBeNull();
});

test.each([
  [/^Call Łukasz/, 'tel:600100200'],
  [/^E-mail: Łukasz/, 'mailto:zak@example.org'],
])('the address book button %s opens %s', async (name, expectedUrl) => {
  await renderScreen(AddressBookScreen);

  await pressButton(name);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('name days offer Call only for a priest with a phone', async () => {
  await renderScreen(NameDaysScreen);

  const buttons = await screen.findAllByRole('button', { name: /^Call/ });

  expect(buttons).toHaveLength(1);
  expect(buttons[0]).toHaveAccessibleName('Call Łukasz Żak, 600 100 200');
});

test('an empty address book says who adds the contacts', async () => {
  apiMock.onGet('/clergy').reply(200, createList([]));

  await renderScreen(AddressBookScreen);

  expect(await screen.findByText(/when the curia adds them/)).toBeOnTheScreen();
});

test('a search without a match advises a spelling check', async () => {
  await renderScreen(AddressBookScreen);

  await fireEvent.changeText(screen.getByLabelText('Name or parish'), 'xyz');

  expect(await screen.findByText(/^Check the spelling/)).toBeOnTheScreen();
});
