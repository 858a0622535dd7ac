import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { createCashPage, setSession } from '@test/factories/clergyPanel';
import { renderScreen } from '@test/renderScreen';

import { CashOfficeScreen } from './CashOfficeScreen';

const FIRST_PAGE = createCashPage(
  [{ id: 3, date: '2027-02-02', description: 'Wpłata', amount: 85000 }],
  '3',
);
const SECOND_PAGE = createCashPage([
  { id: 2, date: '2027-02-01', description: 'Prenumerata', amount: -12950 },
  { id: 1, date: '2027-01-25', description: 'Fundusz', amount: -20000 },
]);

beforeEach(() => {
  setSession();
  apiMock.onGet('/cash').reply(({ params }) => [200, params.cursor ? SECOND_PAGE : FIRST_PAGE]);
});

test('shows the balance from the server, not the sum of the loaded entries', async () => {
  await renderScreen(CashOfficeScreen);

  expect(await screen.findByText('1240.50 zł')).toBeOnTheScreen();
});

test('a month that spans two pages has one heading', async () => {
  await renderScreen(CashOfficeScreen);

  await fireEvent(await screen.findByText('+850.00 zł'), 'endReached');

  await screen.findByText('January 2027');
  expect(screen.getAllByText('February 2027')).toHaveLength(1);
});
