import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { createBundle, mockBundles } from '@test/factories/liturgy';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { TodayScreen } from '../screens/TodayScreen';

function renderToday(date) {
  setNow(`${date}T10:00:00Z`);
  mockBundles([
    { ...createBundle({ date }), holyDay: { date: '2027-01-06', name: 'Objawienie Pańskie' } },
  ]);
  return renderScreen(TodayScreen);
}

test.each([
  ['2027-01-05', /^Tomorrow is a\sholy day/],
  ['2027-01-06', /^Today is a\sholy day/],
])('on %s the card reads %s', async (date, expectedText) => {
  await renderToday(date);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the card opens Find Mass for the holy day', async () => {
  const { onNavigate } = await renderToday('2027-01-05');

  await pressButton(/for the feast$/);

  expect(onNavigate).toHaveBeenCalledWith('Tabs', {
    screen: 'FindMass',
    params: { date: '2027-01-06' },
  });
});

test('the eve needs no second request', async () => {
  await renderToday('2027-01-05');
  await screen.findByText('Objawienie Pańskie');

  expect(apiMock.history.get).toHaveLength(1);
});
