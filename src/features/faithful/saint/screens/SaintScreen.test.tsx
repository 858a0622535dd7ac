import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { apiMock } from '@test/apiMock';
import { createBundle, createSaint, mockBundles } from '@test/factories/liturgy';
import { renderScreen } from '@test/renderScreen';

import { SaintScreen } from './SaintScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function renderSaints(saints) {
  mockBundles([createBundle({ saints })]);
  return renderScreen(SaintScreen, { params: { date: '2027-02-03' } });
}

test('the chooser shows the prayer of the chosen saint', async () => {
  await renderSaints([
    createSaint(),
    createSaint({ id: 'ansgar', name: 'Oskar', prayer: 'Daj wytrwałość.' }),
  ]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Change' }));
  await fireEvent.press(await screen.findByRole('radio', { name: /Oskar/ }));

  expect(screen.getByText('Daj wytrwałość.')).toBeOnTheScreen();
});

test('an obligatory memorial opens without a chooser', async () => {
  await renderSaints([createSaint({ isOptional: false })]);

  expect(await screen.findByText('Chroń nas od chorób.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Change' })).toBeNull();
});

test('Copy takes the name, the message and the prayer', async () => {
  await renderSaints([createSaint({ isOptional: false })]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(setStringAsync).toHaveBeenCalledWith(
    'Błażej\nBiskup\n\nMessage\nBył biskupem Sebasty.\n\nPrayer\nChroń nas od chorób.',
  );
});

test('Print keeps Polish letters, line breaks and HTML characters', async () => {
  const prayer = 'Zażółć gęślą jaźń\r\n† Jan & Maria <18:00>';
  const { services } = await renderSaints([createSaint({ isOptional: false, prayer })]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Print' }));

  expect(services.printing.printHtml.mock.lastCall[0]).toContain(
    '<p>Zażółć gęślą jaźń\n† Jan &amp; Maria &lt;18:00&gt;</p>',
  );
});

test('a saint without a text offers nothing to print', async () => {
  await renderSaints([createSaint({ isOptional: false, message: '', prayer: '' })]);

  expect(await screen.findByText('The text is not published yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
});

test('a day without a saint leads to the calendar', async () => {
  const { onNavigate } = await renderSaints([]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Liturgical calendar' }));

  expect(onNavigate).toHaveBeenCalledWith('LiturgicalCalendar', { date: '2027-02-03' });
});

test('a day that is not stored shows Not downloaded offline', async () => {
  apiMock.onAny().networkError();
  await renderScreen(SaintScreen);

  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
});
