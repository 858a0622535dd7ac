import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createBundle, createFormulary, mockBundles } from '@test/factories/liturgy';
import { renderScreen } from '@test/renderScreen';

import { LiturgyHelperScreen } from './LiturgyHelperScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function renderFormularies(...formularies) {
  mockBundles([createBundle({ formularies: formularies.map(createFormulary) })]);
  return renderScreen(LiturgyHelperScreen, { params: { date: '2027-02-03' } });
}

test('Copy takes the introduction and the numbered petitions', async () => {
  await renderFormularies({ prayersInvitation: 'Módlmy się.', prayersConclusion: 'Amen.' });

  await fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(setStringAsync.mock.lastCall[0].split('\n\n')).toEqual([
    'Środa IV tygodnia zwykłego\n3 February 2027',
    'Mass introduction\nWprowadzenie',
    'Prayers of the Faithful\nMódlmy się.',
    '1. Za Kościół',
    '2. Za świat',
    'Amen.',
  ]);
});

test('another formulary shows its own petitions', async () => {
  await renderFormularies({}, { id: 'saint', title: 'Błażeja', prayersOfFaithful: ['Za chorych'] });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Błażeja' }));

  expect(screen.getByText('1. Za chorych')).toBeOnTheScreen();
});

test('a day without prayers says that they are not published', async () => {
  await renderFormularies({ massIntro: '', prayersOfFaithful: [] });

  expect(await screen.findByText('Prayers not published')).toBeOnTheScreen();
});
