import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createList } from '@test/apiMock';
import { renderScreen } from '@test/renderScreen';

import { toggleDocument } from '../checklistStore';
import { SacramentScreen } from './SacramentScreen';

function renderBaptism(documents) {
  const guide = {
    id: 'baptism',
    name: 'Chrzest',
    summary: 'Pierwszy sakrament',
    preparation: 'Katecheza',
    contact: 'Kancelaria',
    documents,
  };
  apiMock.onGet('/sacraments').reply(200, createList([guide]));
  return renderScreen(SacramentScreen, { params: { sacramentId: 'baptism' } });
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
