import { fireEvent, screen } from '@testing-library/react-native';

import { updateSettings } from '@/services/settings/settingsStore';
import { setNow } from '@test/clock';
import { createBundle, createSaint, mockBundles } from '@test/factories/liturgy';
import { renderScreen } from '@test/renderScreen';

import { AdorationScreen } from './AdorationScreen';
import { LiturgicalCalendarScreen } from './LiturgicalCalendarScreen';

beforeEach(() => {
  setNow('2027-02-03T15:20:00Z');
  mockBundles([
    createBundle({ saints: [createSaint()], adoration: 'Katedra\nBrzezinka' }),
    createBundle({ date: '2027-02-07', name: 'V Niedziela zwykła', isHolyDayOfObligation: true }),
    createBundle({ date: '2027-03-01', name: 'Poniedziałek Wielkiego Postu' }),
  ]);
});

async function selectSunday() {
  const view = await renderScreen(LiturgicalCalendarScreen);
  await fireEvent.press(
    await screen.findByLabelText('Sunday, 7 February, V Niedziela zwykła, Green'),
  );
  return view;
}

test.each(['Dzień powszedni', 'Błażej', 'Katedra Brzezinka'])(
  'the card of today shows "%s"',
  async (text) => {
    await renderScreen(LiturgicalCalendarScreen);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('a selected Sunday shows its obligation', async () => {
  await selectSunday();

  expect(screen.getByText('Holy day of obligation')).toBeOnTheScreen();
});

test('a selected day leads to its readings', async () => {
  const { onNavigate } = await selectSunday();

  await fireEvent.press(screen.getByText('Readings'));

  expect(onNavigate).toHaveBeenCalledWith('Readings', { date: '2027-02-07' });
});

test('the next month opens on its first day', async () => {
  await renderScreen(LiturgicalCalendarScreen);

  await fireEvent.press(screen.getByLabelText('Next month'));

  expect(await screen.findByText('Poniedziałek Wielkiego Postu')).toBeOnTheScreen();
});

test('large text lists the days by name, and a row opens its day', async () => {
  updateSettings({ textScale: 2 });
  const { onNavigate } = await renderScreen(LiturgicalCalendarScreen);

  await fireEvent.press(await screen.findByText('V Niedziela zwykła'));

  expect(onNavigate).toHaveBeenCalledWith('LiturgicalDay', { date: '2027-02-07' });
});

test('Adoration gives each entry of the day its own row', async () => {
  await renderScreen(AdorationScreen);

  expect(await screen.findByText('Katedra')).toBeOnTheScreen();
  expect(screen.getByText('Brzezinka')).toBeOnTheScreen();
});
