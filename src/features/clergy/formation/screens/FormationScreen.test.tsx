import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setNow } from '@test/clock';
import { mockPanelApi, setSession } from '@test/factories/clergyPanel';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { FormationScreen } from './FormationScreen';

beforeEach(() => {
  setNow('2027-02-03T15:20:00Z');
  setSession();
  mockPanelApi();
});

test('lists upcoming sessions before past ones, in Warsaw time', async () => {
  await renderScreen(FormationScreen);

  const startLines = await screen.findAllByText(/, \d+:00/);

  expect(startLines.map((line) => line.props.children)).toEqual([
    '13\u00a0February, 10:00',
    '9\u00a0January, 10:00',
  ]);
});

test('a material opens through sharing', async () => {
  const { services } = await renderScreen(FormationScreen);

  await fireEvent.press(screen.getByRole('radio', { name: 'Materials' }));
  await pressButton(/Homilia/);

  await waitFor(() =>
    expect(services.sharing.sharePdf).toHaveBeenCalledWith(expect.any(String), 'Homilia'),
  );
});
