import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { AnnouncementHelperScreen } from '@/features/clergy/announcement-helper';
import { saveDraft, useDraftStore } from '@/features/clergy/drafts/draftStore';
import { ClergyPanelScreen } from '@/features/clergy/panel';
import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { mockPanelApi } from '@test/factories/clergyPanel';
import {
  createDayHours,
  listDeleteBodies,
  listPutBodies,
  mockEditorApi,
} from '@test/factories/parishEditor';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { AnnouncementPublishScreen } from './AnnouncementPublishScreen';
import { ParishEditorScreen } from './ParishEditorScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const ANNOUNCEMENT = { id: 1, parishId: 1, weekOf: '2027-02-07', body: 'Kolęda' };
const ANNOUNCEMENT_PATH = '/parishes/1/announcements/2027-02-07';
const DRAFT_KEY = '7/2027-02-07';

const getDraftText = () => useDraftStore.getState().drafts[DRAFT_KEY]?.text;

async function renderPreview(text, publishedText) {
  await saveDraft(DRAFT_KEY, text, publishedText);
  await renderScreen(AnnouncementPublishScreen, { params: { parishId: 1, sunday: '2027-02-07' } });
}

beforeEach(() => {
  setNow('2027-02-03T15:20:00Z');
  mockEditorApi({ announcements: [ANNOUNCEMENT] });
});

test('the tile counts the unconfirmed feasts of 30 days', async () => {
  mockEditorApi({ days: [createDayHours(), createDayHours({ date: '2027-03-25' })] });
  await renderScreen(ClergyPanelScreen);

  expect(
    await screen.findByLabelText('Parish page, Announcements, intentions and hours, 1 to confirm'),
  ).toBeOnTheScreen();
});

test('the panel has no editor tile without the permission', async () => {
  mockPanelApi();
  await renderScreen(ClergyPanelScreen);
  await screen.findByText('Announcement helper');

  expect(screen.queryByText('Parish page')).toBeNull();
});

test('the helper has no Publish without the permission', async () => {
  mockPanelApi();
  await renderScreen(AnnouncementHelperScreen);
  await screen.findByText('Copy');

  expect(screen.queryByText('Publish')).toBeNull();
});

test('the editor explains an ended permission', async () => {
  apiMock.onGet('/parishes/1/editable-content').reply(403);
  await renderScreen(ParishEditorScreen, { params: { parishId: 1 } });

  expect(await screen.findByText('No permission')).toBeOnTheScreen();
});

test('a correction starts from the published text', async () => {
  await renderScreen(AnnouncementHelperScreen);

  expect(await screen.findByText('Kolęda')).toBeOnTheScreen();
});

test('pasting over a draft can be undone', async () => {
  await saveDraft(DRAFT_KEY, 'Roraty');
  getStringAsync.mockResolvedValue('Lista zakupów');
  await renderScreen(AnnouncementHelperScreen);
  await pressButton('Paste from clipboard');

  await pressButton('Undo');

  expect(await screen.findByText('Roraty')).toBeOnTheScreen();
});

test('the banner lists only the lines with a placeholder', async () => {
  await renderPreview('1. Roraty\n2. Pasterka o [godzina]', 'Kolęda');

  expect(await screen.findByText('2. Pasterka o [godzina]')).toBeOnTheScreen();
  expect(screen.queryByText('1. Roraty')).toBeNull();
});

test('publishing sends the draft', async () => {
  apiMock.onPut(ANNOUNCEMENT_PATH).reply(204);
  await renderPreview('Roraty', 'Kolęda');

  await pressButton('Publish announcements');
  await screen.findByText('Announcements published');

  expect(listPutBodies()).toEqual([{ body: 'Roraty', expectedBody: 'Kolęda' }]);
});

test('a failed publication keeps the draft', async () => {
  apiMock.onPut(ANNOUNCEMENT_PATH).timeout();
  await renderPreview('Roraty');

  await pressButton('Publish announcements');
  await screen.findByText(/^Could not send/);

  expect(getDraftText()).toBe('Roraty');
});

test.each(['Msze [sprawdź godziny]', ' '])('"%s" cannot be published', async (text) => {
  await renderPreview(text);

  expect(await screen.findByRole('button', { name: 'Publish announcements' })).toBeDisabled();
});

test('withdrawing keeps the text as a draft', async () => {
  apiMock.onDelete(ANNOUNCEMENT_PATH).reply(204);
  await renderScreen(ParishEditorScreen, { params: { parishId: 1 } });

  await pressButton('Withdraw: Sunday, 7 February');
  await pressButton('Yes, withdraw');
  await screen.findByText('Announcements withdrawn');

  expect(getDraftText()).toBe('Kolęda');
});

describe('a withdrawal of a text that someone has changed', () => {
  beforeEach(async () => {
    apiMock.onDelete(ANNOUNCEMENT_PATH).reply(409);
    await renderScreen(ParishEditorScreen, { params: { parishId: 1 } });
    await pressButton('Withdraw: Sunday, 7 February');
    await pressButton('Yes, withdraw');
    await screen.findByText(/^Not saved/);
  });

  test('expects the text on screen', () => {
    expect(listDeleteBodies()).toEqual([{ expectedBody: 'Kolęda' }]);
  });

  test('leaves no draft of the outdated text', () => {
    expect(getDraftText()).toBeUndefined();
  });
});

test('an edited draft of the first release expects no published text', async () => {
  apiMock.onPut(ANNOUNCEMENT_PATH).reply(409);
  useDraftStore.setState({ drafts: { [DRAFT_KEY]: { text: 'Ror', savedAt: Date.now() } } });
  await renderPreview('Roraty', 'Kolęda');

  await pressButton('Publish announcements');
  await screen.findByText(/Parishioners now see/);

  expect(listPutBodies()).toEqual([{ body: 'Roraty', expectedBody: '' }]);
});

test('a draft records the published text that it started from', async () => {
  getStringAsync.mockResolvedValue('Roraty');
  await renderScreen(AnnouncementHelperScreen);

  await pressButton('Paste from clipboard');
  await screen.findByText('Roraty');

  expect(useDraftStore.getState().drafts[DRAFT_KEY].baseText).toBe('Kolęda');
});

describe('a draft that is older than the published text', () => {
  beforeEach(async () => {
    apiMock.onPut(ANNOUNCEMENT_PATH).replyOnce(409).onPut(ANNOUNCEMENT_PATH).replyOnce(204);
    await saveDraft(DRAFT_KEY, 'Ror', 'Opłatki');
    await renderPreview('Roraty', 'Kolęda');
    await pressButton('Publish announcements');
  });

  test('is kept while the published text is shown', async () => {
    expect(await screen.findByText(/Parishioners now see:\s+Kolęda/)).toBeOnTheScreen();
    expect(getDraftText()).toBe('Roraty');
  });

  test('replaces it once the priest confirms', async () => {
    await pressButton('Save my version');
    await screen.findByText('Announcements published');

    expect(listPutBodies()).toEqual([
      { body: 'Roraty', expectedBody: 'Opłatki' },
      { body: 'Roraty', expectedBody: 'Kolęda' },
    ]);
  });
});
