import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/services/settings/settingsStore';
import { colors } from '@/theme';
import { setNow } from '@test/clock';
import { createBundle, createSaint, mockBundles } from '@test/factories/liturgy';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { AdorationScreen } from './AdorationScreen';
import { LiturgicalCalendarScreen } from './LiturgicalCalendarScreen';

beforeEach(() => {
  setNow('2027-02-03T15:20:00Z');
  mockBundles([
    createBundle({ saints: [createSaint()], adoration: 'Katedra\nBrzezinka' }),
    createBundle({ date: '2027-02-07', name: 'V Niedziela zwykła', isHolyDayOfObligation: true }),
    createBundle({
      date: '2027-01-06',
      name: 'Objawienie',
      rank: 'solemnity',
      color: 'white',
      isHolyDayOfObligation: true,
    }),
    createBundle({ date: '2027-03-01', name: 'Poniedziałek Wielkiego Postu' }),
  ]);
});

const renderEpiphany = () =>
  renderScreen(LiturgicalCalendarScreen, { params: { date: '2027-01-06' } });

async function selectSunday() {
  const view = await renderScreen(LiturgicalCalendarScreen);
  await fireEvent.press(
    await screen.findByLabelText('Sunday, 7 February, V Niedziela zwykła, Green'),
  );
  return view;
}

test.each(['Dzień powszedni', 'Błażej', 'Katedra', 'Brzezinka', 'Year B, cycle I'])(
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

test.each([
  ['Sunday', selectSunday],
  ['solemnity', renderEpiphany],
])('a %s shows the year without the weekday cycle', async (_, renderDay) => {
  await renderDay();

  expect(await screen.findByText('Year B')).toBeOnTheScreen();
});

test('the grid names a weekday holy day of obligation', async () => {
  await renderEpiphany();

  expect(
    await screen.findByLabelText('Wednesday, 6 January, Objawienie, Holy day of obligation, White'),
  ).toBeOnTheScreen();
});

test('the list names a weekday holy day of obligation', async () => {
  setWindow({ width: 320 });
  await renderEpiphany();

  expect(await screen.findByText('Holy day of obligation White')).toBeOnTheScreen();
});

test.each([390, 320])('a weekday holy day has the rubric colour at width %d', async (width) => {
  setWindow({ width });
  await renderScreen(LiturgicalCalendarScreen, { params: { date: '2027-01-05' } });

  await waitFor(() =>
    expect(screen.getByText('6', { includeHiddenElements: true })).toHaveStyle({
      color: colors.light.textRubric,
    }),
  );
});

test('the list marks only the row of today', async () => {
  setWindow({ width: 320 });
  await renderScreen(LiturgicalCalendarScreen);

  expect(await screen.findByText(/^Today/)).toHaveTextContent('Today · Wednesday, 3 February');
});

test('the list of another month opens today', async () => {
  setWindow({ width: 320 });
  const { onNavigate } = await renderEpiphany();

  await pressButton('Open today');

  expect(onNavigate).toHaveBeenCalledWith('LiturgicalDay', { date: '2027-02-03' });
});

test.each([
  [844, 1],
  [400, 0],
])('Adoration at height %d has %d banners', async (height, expectedCount) => {
  setWindow({ height });
  await renderScreen(AdorationScreen);
  await screen.findByText('Katedra');

  expect(screen.queryAllByText(/in the diocese$/)).toHaveLength(expectedCount);
});

test('Adoration gives each entry of the day its own row', async () => {
  await renderScreen(AdorationScreen);

  expect(await screen.findByText('Katedra')).toBeOnTheScreen();
  expect(screen.getByText('Brzezinka')).toBeOnTheScreen();
});
