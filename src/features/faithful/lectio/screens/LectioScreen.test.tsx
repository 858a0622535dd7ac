import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackHandler } from 'react-native';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createBundle,
  createFormulary,
  createPassage,
  createSection,
  mockBundles,
} from '@test/factories/liturgy';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { StepContent } from '../components/StepContent';
import { saveResolution } from '../resolutionStore';
import { LectioScreen } from './LectioScreen';
import { ResolutionsScreen } from './ResolutionsScreen';

function renderLectio({ step, formularies }) {
  mockBundles([createBundle({ formularies })]);
  return renderScreen(LectioScreen, { params: { date: '2027-02-03', step } });
}

async function openResolutionField() {
  await renderLectio({ step: 'resolution' });
  return screen.findByLabelText('My resolution');
}

test('the Gospel follows the selected formulary', async () => {
  const saintFormulary = createFormulary({
    id: 'saint',
    title: 'Błażeja',
    sections: [createSection({ text: 'Idźcie' })],
  });
  await renderLectio({ formularies: [createFormulary(), saintFormulary] });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Błażeja' }));

  expect(screen.getByText('Idźcie')).toBeOnTheScreen();
});

test('Meditation keeps the form of the Gospel that was read', async () => {
  const alternatives = [createPassage({ reference: 'Mk 6, 1-3', text: 'Krótsza' })];
  await renderLectio({
    formularies: [createFormulary({ sections: [createSection({ alternatives })] })],
  });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Mk 6, 1-3' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Next: Meditation' }));

  expect(screen.getByText('Krótsza')).toBeOnTheScreen();
});

test('the resolution is stored under its date as it is typed', async () => {
  await fireEvent.changeText(await openResolutionField(), 'Zadzwonię');

  expect(JSON.parse(await AsyncStorage.getItem('lectioNotes')).state).toEqual({
    '2027-02-03': 'Zadzwonię',
  });
});

test('the resolution stops at 280 characters', async () => {
  await saveResolution('2027-02-03', 'x'.repeat(279));

  await userEvent.type(await openResolutionField(), 'yz');

  expect(screen.getByText(/^280\/280/)).toBeOnTheScreen();
});

test('a failed save is shown, and the typed text stays', async () => {
  const field = await openResolutionField();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await fireEvent.changeText(field, 'Zadzwonię');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('Zadzwonię');
});

test('earlier resolutions are listed newest first, without blank ones', async () => {
  await saveResolution('2027-02-01', 'Pierwsze');
  await saveResolution('2027-02-02', ' ');
  await saveResolution('2027-02-03', 'Drugie');

  await renderScreen(ResolutionsScreen);

  expect(screen.getAllByText(/February/).map((date) => date.props.children)).toEqual([
    '3\u00a0February 2027',
    '1\u00a0February 2027',
  ]);
});

test("Android's back button returns to the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openResolutionField();

  await act(() => addListener.mock.lastCall[1]());

  expect(screen.getByRole('heading', { name: 'Silence' })).toBeOnTheScreen();
});

test.each([
  [844, 1],
  [400, 0],
])('Prayer at height %d has %d drawings', async (height, expectedCount) => {
  setWindow({ height });

  await renderScreen(() => <StepContent step="prayer" bundle={createBundle()} />);

  expect(screen.queryAllByTestId('artwork')).toHaveLength(expectedCount);
});

test('an empty list of resolutions starts Lectio Divina', async () => {
  const { onNavigate } = await renderScreen(ResolutionsScreen);

  await fireEvent.press(screen.getByRole('button', { name: 'Start Lectio Divina' }));

  expect(onNavigate).toHaveBeenCalledWith('Lectio', undefined);
});
