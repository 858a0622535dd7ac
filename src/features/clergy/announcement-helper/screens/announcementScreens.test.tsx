import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { endSession } from '@/services/session/sessionStore';
import { setNow } from '@test/clock';
import { mockPanelApi, setSession } from '@test/factories/clergyPanel';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { setWindow } from '@test/window';

import { AnnouncementEditorScreen } from './AnnouncementEditorScreen';
import { AnnouncementHelperScreen } from './AnnouncementHelperScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function typeDraft(text) {
  const view = await renderScreen(AnnouncementEditorScreen, { params: { sunday: '2027-02-07' } });
  await fireEvent.changeText(await screen.findByLabelText('Announcement text'), text);
  return view;
}

async function renderWithDraft(text) {
  await (await typeDraft(text)).unmount();
  return renderScreen(AnnouncementHelperScreen);
}

beforeEach(() => {
  setNow('2027-02-03T15:20:00Z');
  setSession();
  mockPanelApi();
});

test('on a Sunday it opens that Sunday', async () => {
  setNow('2027-02-07T06:00:00Z');
  await renderScreen(AnnouncementHelperScreen);

  expect(await screen.findByText('Szablon 2027-02-07')).toBeOnTheScreen();
});

test('Copy takes the edited text', async () => {
  await renderWithDraft('Mój tekst');

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('IV Niedziela zwykła\nOgłoszenia\n\nMój tekst');
});

test('Print keeps every character and line', async () => {
  const { services } = await renderWithDraft('Zażółć gęślą jaźń\r\n† Jan & Maria <18:00>');

  await pressButton('Print');

  expect(services.printing.printHtml).toHaveBeenCalledWith(
    expect.stringContaining('Zażółć gęślą jaźń\n† Jan &amp; Maria &lt;18:00&gt;'),
  );
});

test('Share PDF opens the created file', async () => {
  const { services } = await renderScreen(AnnouncementHelperScreen);

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(services.sharing.sharePdf).toHaveBeenCalledWith(
      'file:///print.pdf',
      'IV Niedziela zwykła',
    ),
  );
});

test('another Sunday has its own text', async () => {
  await renderWithDraft('Mój tekst');

  await pressButton('Next Sunday');

  expect(await screen.findByText('Szablon 2027-02-14')).toBeOnTheScreen();
});

test.each([
  ['the same priest sees his draft', 7, 'Mój tekst'],
  ['another priest sees the template', 8, 'Szablon 2027-02-07'],
])('after a session expires, %s', async (_, clergyId, expectedText) => {
  const { services, queryClient, unmount } = await typeDraft('Mój tekst');
  await unmount();
  await endSession({ ...services, queryClient }, { hasExpired: true });

  setSession({ clergyId });
  await renderScreen(AnnouncementHelperScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the editor stays open when the connection drops', async () => {
  await typeDraft('Mój tekst');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByLabelText('Announcement text')).toHaveDisplayValue('Mój tekst');
});

test('a confirmed restore brings the template back', async () => {
  await renderWithDraft('Mój tekst');

  await pressButton('Restore template');
  await pressButton('Delete my changes');

  expect(await screen.findByText('Szablon 2027-02-07')).toBeOnTheScreen();
});

test('warns while a placeholder remains', async () => {
  await renderWithDraft('Wielki Czwartek: [uzupełnij godziny]');

  expect(await screen.findByText('Check before reading out')).toBeOnTheScreen();
});

test('a draft that cannot be written says so', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await typeDraft('Mój tekst');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
});

test('the editor names its Sunday', async () => {
  await typeDraft('Mój tekst');

  expect(screen.getByText('Sunday, 7 February')).toBeOnTheScreen();
});

test('at large text only Edit precedes the preview', async () => {
  setWindow({ fontScale: 1.5 });
  await renderScreen(AnnouncementHelperScreen);

  const texts = await screen.findAllByText(/^(Edit|Template|Share PDF|Copy|Print)$/);

  expect(texts.map(({ props }) => props.children)).toEqual([
    'Edit',
    'Template',
    'Share PDF',
    'Copy',
    'Print',
  ]);
});
