import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { setMyParishId } from '@/features/faithful/parishes';
import { apiMock, createList } from '@test/apiMock';
import { createParish } from '@test/factories/parishes';
import { mockParishApi } from '@test/factories/parishesApi';
import { renderScreen } from '@test/renderScreen';

import { toggleDocument } from '../checklistStore';
import { SacramentScreen } from './SacramentScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

function renderGuide(id, documents) {
  const guide = {
    id,
    name: 'Sakrament',
    summary: 'Opis',
    preparation: 'Katecheza',
    contact: 'Kancelaria',
    documents,
  };
  apiMock.onGet('/sacraments').reply(200, createList([guide]));
  return renderScreen(SacramentScreen, { params: { sacramentId: id } });
}

const renderBaptism = (documents) => renderGuide('baptism', documents);

function renderAnointing(parish) {
  setMyParishId(1);
  mockParishApi({ parishes: [createParish(parish)] });
  return renderGuide('anointing', []);
}

test('a ticked document stays ticked on the next visit, in any order', async () => {
  const { unmount } = await renderBaptism(['Akt urodzenia', 'Zgoda']);
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Zgoda' }));
  await unmount();

  await renderBaptism(['Zgoda', 'Akt urodzenia']);

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent('Zgoda');
});

test('a document that the guide no longer lists is not counted', async () => {
  toggleDocument('baptism', 'Usunięty');

  await renderBaptism(['Zgoda']);

  expect(await screen.findByText('You have 0 of 1')).toBeOnTheScreen();
});

test('a sacrament without documents says that none are needed', async () => {
  await renderBaptism([]);

  expect(await screen.findByText('You need no documents.')).toBeOnTheScreen();
});

test.each([
  ['600 000 001', 'tel:600000001'],
  [null, 'tel:840000001'],
])('anointing with sickCallPhone=%s dials %s', async (sickCallPhone, expectedUrl) => {
  await renderAnointing({ sickCallPhone });

  await fireEvent.press(await screen.findByRole('button', { name: /^Call/ }));

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('anointing puts the sick call first', async () => {
  await renderAnointing();
  await screen.findByText('Sick calls');

  expect(screen.getAllByText(/Sick calls|Katecheza|Kancelaria/)[0]).toHaveTextContent('Sick calls');
});
