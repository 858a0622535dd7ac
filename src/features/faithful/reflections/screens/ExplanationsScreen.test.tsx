import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createList } from '@test/apiMock';
import { renderScreen } from '@test/renderScreen';

import { ExplanationScreen } from './ExplanationScreen';
import { ExplanationsScreen } from './ExplanationsScreen';

beforeEach(() => {
  apiMock.onGet('/explanations').reply(
    200,
    createList(
      [
        { id: 2, title: 'Komar', passageRef: 'Mt 23, 24', body: 'Połykacie wielbłąda.' },
        { id: 1, title: 'Wielbłąd', passageRef: 'Mk 10, 25', body: 'Przesada.' },
        { id: 3, title: 'Figa', passageRef: 'Mk 11, 12', body: 'Znak.' },
      ].map((item) => ({ ...item, updatedAt: '2027-02-01T08:00:00Z' })),
    ),
  );
});

async function searchExplanations(searchTerm) {
  await renderScreen(ExplanationsScreen);
  await screen.findByText('Figa');
  await fireEvent.changeText(screen.getByLabelText('Search by topic or passage'), searchTerm);
}

test('search ignores diacritics, and lists title matches before body matches', async () => {
  await searchExplanations('wielblad');

  expect(screen.getAllByText(/^M[kt] /).map((text) => text.props.children)).toEqual([
    'Mk 10, 25',
    'Mt 23, 24',
  ]);
});

test('search without a match says so', async () => {
  await searchExplanations('arka');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('a removed explanation shows Not found', async () => {
  await renderScreen(ExplanationScreen, { params: { explanationId: 9 } });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
