import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { saveDraft, useDraftStore } from '@/features/clergy/drafts/draftStore';
import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { listDeleteBodies, listPutBodies, mockEditorApi } from '@test/factories/parishEditor';
import { createIntention } from '@test/factories/parishes';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { IntentionFormScreen } from './IntentionFormScreen';
import { IntentionPasteScreen } from './IntentionPasteScreen';
import { IntentionPreviewScreen } from './IntentionPreviewScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const PASTED_TEXT = '8 lutego\r\n18,00 + Ewę\r\n9.00 Za parafian';
const REJECTED_LINE = { number: 2, text: '18,00 + Ewę', code: 'unrecognized' };
const INTENTION = createIntention({ id: 5, date: '2027-02-08', time: '07:00', text: 'Za Ewę' });

const getDraftText = () => useDraftStore.getState().drafts['7/intentions']?.text;

async function renderPreview({ rejectedLines = [], isScheduled = true, date = '2027-02-08' } = {}) {
  const masses = [{ time: '09:00', isScheduled, texts: ['Za parafian'] }];
  const days = [{ date, caption: null, replacedCount: 0, masses }];
  apiMock
    .onPost('/parishes/1/intention-preview')
    .reply(200, { intentionCount: 1, days, rejectedLines });
  await saveDraft('7/intentions', PASTED_TEXT);
  await renderScreen(IntentionPreviewScreen, { params: { parishId: 1 } });
}

async function saveIntentionText(text) {
  await renderScreen(IntentionFormScreen, { params: { parishId: 1, intentionId: 5 } });
  await fireEvent.changeText(await screen.findByLabelText('Intention'), text);
  await pressButton('Save intention');
}

beforeEach(() => {
  setNow('2027-02-03T15:20:00Z');
  mockEditorApi({ intentions: [INTENTION] });
});

test('an empty clipboard leaves the draft alone', async () => {
  await saveDraft('7/intentions', PASTED_TEXT);
  getStringAsync.mockResolvedValue('');
  await renderScreen(IntentionPasteScreen, { params: { parishId: 1 } });

  await pressButton('Paste from clipboard');
  await screen.findByText(/^The clipboard has no text/);

  expect(getDraftText()).toBe(PASTED_TEXT);
});

test('the preview says that the names become public', async () => {
  await renderPreview();

  expect(await screen.findByText('The names become public')).toBeOnTheScreen();
});

test('the preview points out a time with no Mass', async () => {
  await renderPreview({ isScheduled: false });

  expect(await screen.findByText('No Mass at this time')).toBeOnTheScreen();
});

test('the preview warns about a past week', async () => {
  await renderPreview({ date: '2027-01-25' });

  expect(await screen.findByText('These days have passed')).toBeOnTheScreen();
});

test('a rejected line blocks the publication', async () => {
  await renderPreview({ rejectedLines: [REJECTED_LINE] });

  expect(await screen.findByRole('button', { name: 'Publish intentions' })).toBeDisabled();
});

test('a rejected line can be corrected in the preview', async () => {
  await renderPreview({ rejectedLines: [REJECTED_LINE] });

  await fireEvent.changeText(await screen.findByLabelText('Line 2'), '18.00 + Ewę');
  await pressButton('Apply: Line 2');

  await waitFor(() => expect(getDraftText()).toBe('8 lutego\n18.00 + Ewę\n9.00 Za parafian'));
});

test('removing a rejected line can be undone', async () => {
  await renderPreview({ rejectedLines: [REJECTED_LINE] });
  await pressButton('Remove: Line 2');

  await pressButton('Undo');

  expect(getDraftText()).toBe(PASTED_TEXT);
});

test('a failed publication keeps the pasted text', async () => {
  apiMock.onPut('/parishes/1/intentions').networkError();
  await renderPreview();

  await pressButton('Publish intentions');
  await screen.findByText(/^Could not send/);

  expect(getDraftText()).toBe(PASTED_TEXT);
});

test('a publication removes the pasted text from the phone', async () => {
  apiMock.onPut('/parishes/1/intentions').reply(204);
  await renderPreview();

  await pressButton('Publish intentions');

  await waitFor(() => expect(getDraftText()).toBeUndefined());
});

test('a publication expects the replaced count of its preview', async () => {
  apiMock.onPut('/parishes/1/intentions').reply(409);
  await renderPreview();

  await pressButton('Publish intentions');
  await screen.findByText(/^Not saved/);

  expect(listPutBodies()).toEqual([{ text: PASTED_TEXT, expectedReplacedCount: 0 }]);
});

test('a single intention can be edited', async () => {
  apiMock.onPut('/parishes/1/intentions/5').reply(204);

  await saveIntentionText('Za Adama');
  await screen.findByText('Intention saved');

  expect(listPutBodies()).toEqual([
    {
      date: '2027-02-08',
      time: '07:00',
      text: 'Za Adama',
      expectedValues: { date: '2027-02-08', time: '07:00', text: 'Za Ewę' },
    },
  ]);
});

test('a failed edit keeps the typed text', async () => {
  apiMock.onPut('/parishes/1/intentions/5').reply(500);

  await saveIntentionText('Za Adama');
  await screen.findByText(/^Could not send/);

  expect(screen.getByLabelText('Intention')).toHaveDisplayValue('Za Adama');
});

test('a blank intention shows its error', async () => {
  await saveIntentionText(' ');

  expect(await screen.findByText('Type the intention.')).toBeOnTheScreen();
});

/** Refuses the next edit with `status`, after which the parish has `intentions`. */
function mockConcurrentEdit(status, intentions) {
  apiMock.onPut('/parishes/1/intentions/5').replyOnce(() => {
    mockEditorApi({ intentions });
    return [status];
  });
}

test('a confirmed overwrite expects the version that it showed', async () => {
  mockConcurrentEdit(409, [{ ...INTENTION, text: 'Za Ewę i Jana' }]);
  apiMock.onPut('/parishes/1/intentions/5').replyOnce(204);
  await saveIntentionText('Za Adama');
  await screen.findByText(/Za Ewę i\sJana/);

  await pressButton('Save my version');
  await screen.findByText('Intention saved');

  expect(listPutBodies()[1]).toMatchObject({
    text: 'Za Adama',
    expectedValues: { text: 'Za Ewę i Jana' },
  });
});

test('an intention that someone has deleted can be saved as a new one', async () => {
  mockConcurrentEdit(404, []);
  apiMock.onPost('/parishes/1/intentions').reply(204);
  await saveIntentionText('Za Adama');

  await pressButton('Save my version');

  expect(await screen.findByText('Intention saved')).toBeOnTheScreen();
});

test('no overwrite is offered while the other version cannot be loaded', async () => {
  apiMock.onPut('/parishes/1/intentions/5').reply(() => {
    apiMock.onGet('/parishes/1/editable-content').networkError();
    return [409];
  });

  await saveIntentionText('Za Adama');
  await screen.findByText(/^Could not send/);

  expect(screen.queryByText('Save my version')).toBeNull();
});

test('a stale deletion is repeated once the priest has seen the other version', async () => {
  apiMock.onDelete().replyOnce(409).onDelete().replyOnce(204);
  await renderScreen(IntentionFormScreen, { params: { parishId: 1, intentionId: 5 } });
  await pressButton(/^Delete/);
  mockEditorApi({ intentions: [{ ...INTENTION, text: 'Za Jana' }] });
  await pressButton(/^Yes, delete/);
  await screen.findByText(/Za Jana/);

  await fireEvent.press(screen.getAllByRole('button', { name: /^Yes, delete/ }).at(-1));

  await waitFor(() =>
    expect(listDeleteBodies()).toMatchObject([
      { expectedValues: { text: 'Za Ewę' } },
      { expectedValues: { text: 'Za Jana' } },
    ]),
  );
});
