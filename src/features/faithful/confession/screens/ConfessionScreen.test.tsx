import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock, createList } from '@test/apiMock';
import { setNow } from '@test/clock';
import { renderScreen } from '@test/renderScreen';

import { ConfessionScreen } from './ConfessionScreen';

const STEPS = [
  { id: 1, stage: 'decision', heading: 'Decyzja', questions: ['Przyjdź.'] },
  {
    id: 2,
    stage: 'examination',
    commandmentNumber: 8,
    heading: 'Nie kłam',
    questions: ['Czy kłamię?', 'Czy obmawiam?'],
  },
  { id: 3, stage: 'practical', heading: 'Żal', questions: ['Przeproś.'] },
].map((step, order) => ({ order, commandmentNumber: null, ...step }));

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const tickQuestion = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Czy kłamię?' }));
const flushDelayedWork = () => act(() => jest.advanceTimersByTimeAsync(120_000));

async function openExamination() {
  apiMock.onGet('/conscience-steps').reply(200, createList(STEPS));
  const view = await renderScreen(ConfessionScreen);
  await pressButton('Next: Examination');
  return view;
}

test('ticking a question causes no storage write and no request', async () => {
  setNow('2027-02-03T15:20:00Z');
  const { services } = await openExamination();
  await flushDelayedWork();
  const writeFile = jest.spyOn(services.files, 'writeText');
  jest.clearAllMocks();
  apiMock.resetHistory();

  await tickQuestion();
  await flushDelayedWork();

  expect(screen.getByRole('checkbox', { name: 'Czy kłamię?' })).toBeChecked();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  expect(services.secureStorage.setItem).not.toHaveBeenCalled();
  expect(writeFile).not.toHaveBeenCalled();
  expect(apiMock.history).toHaveLength(0);
});

test('checkmarks are gone on the next visit', async () => {
  const { unmount } = await openExamination();
  await tickQuestion();
  await unmount();

  await openExamination();

  expect(screen.getByRole('checkbox', { name: 'Czy kłamię?' })).not.toBeChecked();
});

test('the practical tips list only the ticked questions', async () => {
  await openExamination();
  await tickQuestion();

  await pressButton('Next: Practical tips');

  expect(screen.getByText('Czy kłamię?')).toBeOnTheScreen();
  expect(screen.queryByText('Czy obmawiam?')).toBeNull();
});
