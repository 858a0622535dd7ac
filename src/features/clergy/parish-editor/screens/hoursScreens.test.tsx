import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import {
  createDayHours,
  createDayTime,
  listDeleteBodies,
  listPutBodies,
  mockEditorApi,
} from '@test/factories/parishEditor';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { DayHoursScreen } from './DayHoursScreen';
import { ParishEditorScreen } from './ParishEditorScreen';

const GOOD_FRIDAY = {
  date: '2027-03-26',
  times: [],
  properLiturgy: { name: 'Liturgia Męki Pańskiej', kind: 'liturgy', time: null },
};

async function renderHoursTab(overrides) {
  mockEditorApi({ days: [createDayHours(overrides)] });
  await renderScreen(ParishEditorScreen, { params: { parishId: 1, tab: 'hours' } });
  await screen.findByText('Feasts and changes');
}

async function renderDayForm(overrides) {
  const day = createDayHours(overrides);
  mockEditorApi({ days: [day] });
  apiMock.onPut(`/parishes/1/hours/${day.date}`).reply(204);
  await renderScreen(DayHoursScreen, { params: { parishId: 1, date: day.date } });
}

async function waitForSavedTimes() {
  await screen.findByText('Change saved');
  return listPutBodies()[0].times;
}

beforeEach(() => setNow('2027-02-03T15:20:00Z'));

test('one tap confirms a feast', async () => {
  apiMock.onPost('/parishes/1/hours/2027-02-10/confirm').reply(204);
  await renderHoursTab();
  mockEditorApi({ days: [createDayHours({ hasOverride: true })] });

  await pressButton('Confirm: Wednesday, 10 February');

  expect(await screen.findByText('Hours confirmed')).toBeOnTheScreen();
});

test('a failed confirmation is shown', async () => {
  apiMock.onPost().networkError();
  await renderHoursTab();

  await pressButton(/^Confirm/);

  expect(await screen.findByText(/^Could not send/)).toBeOnTheScreen();
});

test('a feast without hours cannot be confirmed', async () => {
  await renderHoursTab(GOOD_FRIDAY);

  expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull();
});

test('Good Friday needs only the time of its liturgy', async () => {
  await renderDayForm(GOOD_FRIDAY);

  await fireEvent.changeText(await screen.findByLabelText('Time'), '1730');
  await pressButton('Save hours');

  expect(await waitForSavedTimes()).toMatchObject([{ kind: 'liturgy', time: '17:30' }]);
});

test('Midnight Mass is added in one tap', async () => {
  await renderDayForm({
    date: '2027-12-24',
    properLiturgy: { name: 'Pasterka', kind: 'mass', time: '24:00' },
  });

  await pressButton('Add: Pasterka');
  await pressButton('Save hours');

  expect(await waitForSavedTimes()).toMatchObject([
    { time: '18:00' },
    { time: '24:00', note: 'Pasterka' },
  ]);
});

test('one Mass can be removed', async () => {
  await renderDayForm({ times: [createDayTime({ time: '07:00' }), createDayTime()] });

  await pressButton(/^7:00/);
  await pressButton('Remove: Mass 7:00');
  await pressButton('Save hours');

  expect(await waitForSavedTimes()).toMatchObject([{ time: '18:00' }]);
});

test('cancelling the Masses keeps confession', async () => {
  await renderDayForm({ times: [createDayTime(), createDayTime({ kind: 'confession' })] });

  await pressButton('Cancel all Masses');
  await pressButton('Yes, cancel them');

  expect(await waitForSavedTimes()).toMatchObject([{ kind: 'confession' }]);
});

test('the cancel sheet names the date', async () => {
  await renderDayForm();

  await pressButton('Cancel all Masses');

  expect(await screen.findByText('Cancel the Masses on 10 February?')).toBeOnTheScreen();
});

test('Keep the Masses sends nothing', async () => {
  await renderDayForm();

  await pressButton('Cancel all Masses');
  await pressButton('Keep the Masses');

  expect(listPutBodies()).toEqual([]);
});

async function typeNote(text) {
  await renderDayForm();
  await pressButton(/^18:00/);
  await fireEvent.changeText(screen.getByLabelText(/^Note/), text);
}

test('a lost connection is shown, and the typed note stays', async () => {
  await typeNote('Roraty');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Roraty')).toBeOnTheScreen();
});

test('a day that fails to load offers no link to the readings', async () => {
  mockEditorApi();
  apiMock.onGet('/parishes/1/hours/2027-02-11').networkError();
  await renderScreen(DayHoursScreen, { params: { parishId: 1, date: '2027-02-11' } });
  await screen.findByText('No connection');

  expect(screen.queryByText(/readings/i)).toBeNull();
});

test('a pasted line break in a note becomes a space', async () => {
  await typeNote('Roraty\ndla dzieci');

  await pressButton('Save hours');

  expect(await waitForSavedTimes()).toMatchObject([{ note: 'Roraty dla dzieci' }]);
});

test('the note field grows with the font scale', async () => {
  setWindow({ fontScale: 1.5 });

  await typeNote('Roraty');

  expect(screen.getByDisplayValue('Roraty')).toHaveStyle({ minHeight: 114 });
});

test('a repeated time shows its error', async () => {
  await renderDayForm();

  await pressButton(/^Add a\stime/);
  await fireEvent.changeText(screen.getByLabelText('Time'), '18');
  await pressButton('Save hours');

  expect(await screen.findByText('This time is already on the list.')).toBeOnTheScreen();
});

test('confession can be added with its end time', async () => {
  await renderDayForm({ times: [] });

  await pressButton(/^Add a\stime/);
  await fireEvent.press(screen.getByRole('radio', { name: 'Confession' }));
  await fireEvent.changeText(screen.getByLabelText('Time'), '15');
  await fireEvent.changeText(screen.getByLabelText('Until'), '17');
  await pressButton('Save hours');

  expect(await waitForSavedTimes()).toMatchObject([{ kind: 'confession', endTime: '17:00' }]);
});

/** Another editor moves the Mass to 17:00, and a reconnection refetches the day. */
async function receiveConcurrentEdit() {
  await screen.findByText('Save hours');
  const times = [createDayTime({ time: '17:00' })];
  mockEditorApi({ days: [createDayHours({ hasOverride: true, times })] });
  await act(() => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });
  await screen.findByRole('button', { name: /^Restore/ });
}

async function addMorningMass() {
  await pressButton(/^Add a\stime/);
  await fireEvent.changeText(screen.getByLabelText('Time'), '7');
}

test('an untouched form follows a refetch', async () => {
  await renderDayForm();

  await receiveConcurrentEdit();

  expect(screen.getByRole('button', { name: /^17:00/ })).toBeOnTheScreen();
});

test('a refetch keeps the typed hours and the times that they started from', async () => {
  await renderDayForm();
  await addMorningMass();

  await receiveConcurrentEdit();
  await pressButton('Save hours');

  expect(await waitForSavedTimes()).toMatchObject([{ time: '18:00' }, { time: '07:00' }]);
  expect(listPutBodies()[0].expectedTimes).toMatchObject([{ time: '18:00' }]);
});

test('stale hours replace the other version once the priest confirms', async () => {
  await renderDayForm();
  await addMorningMass();
  await receiveConcurrentEdit();
  apiMock
    .onPut('/parishes/1/hours/2027-02-10')
    .reply(({ data }) => [JSON.parse(data).expectedTimes[0].time === '17:00' ? 204 : 409]);
  await pressButton('Save hours');
  await screen.findByText(/Parishioners now see:\s+17:00\s·\sMass/);

  await pressButton('Save my version');
  await screen.findByText('Change saved');

  expect(listPutBodies()[1].times).toMatchObject([{ time: '18:00' }, { time: '07:00' }]);
});

test('a confirmation expects the hours on screen', async () => {
  apiMock.onPost('/parishes/1/hours/2027-02-10/confirm').reply(409);
  await renderHoursTab();

  await pressButton(/^Confirm/);
  await screen.findByText(/^Not saved/);

  expect(apiMock.history.post[0].data).toBe(JSON.stringify({ expectedTimes: [createDayTime()] }));
});

test('cancelling the Masses expects the hours that the form started from', async () => {
  await renderDayForm();
  await addMorningMass();
  await receiveConcurrentEdit();

  await pressButton('Cancel all Masses');
  await pressButton('Yes, cancel them');
  await screen.findByText('Change saved');

  expect(listPutBodies()[0].expectedTimes).toMatchObject([{ time: '18:00' }]);
});

test('a stale restoration is repeated once the priest has seen the other version', async () => {
  apiMock.onDelete().replyOnce(409).onDelete().replyOnce(204);
  await renderDayForm({ hasOverride: true });
  await pressButton(/^Restore/);
  const times = [createDayTime({ time: '17:00' })];
  mockEditorApi({ days: [createDayHours({ hasOverride: true, times })] });
  await pressButton(/^Yes, restore/);
  await screen.findByText(/Parishioners now see:\s+17:00/);

  await fireEvent.press(screen.getAllByRole('button', { name: /^Yes, restore/ }).at(-1));

  await waitFor(() =>
    expect(listDeleteBodies()).toMatchObject([
      { expectedTimes: [{ time: '18:00' }] },
      { expectedTimes: [{ time: '17:00' }] },
    ]),
  );
});
