import { QueryClient } from '@tanstack/react-query';

import { StorageFullError } from '@/services/device/errors';
import { listDates } from '@/utils/dates';
import { apiMock } from '@test/apiMock';
import { createBundle, createFormulary, mockBundles } from '@test/factories/liturgy';
import { createFakeFileService } from '@test/fakes/files';

import { findAudioUri, getAudioPath, listStoredDates, purgePastDays, readDay } from './dayFiles';
import { refreshCorrectedDays } from './daySync';
import { cancelDownload, startDownload, useDownloadStore } from './downloadStore';

const today = '2027-02-03';
let bundles;
let files;
let store;

beforeEach(() => {
  bundles = listDates(today, 31).map((date) =>
    createBundle({
      date,
      formularies: [createFormulary({ audioUrl: `/media/${date}.mp3`, audioByteCount: 1000 })],
    }),
  );
  mockBundles(bundles);
  files = createFakeFileService();
  store = { files, queryClient: new QueryClient() };
});

const downloadText = () => startDownload(store, { today, includesAudio: false });
const downloadWithAudio = () => startDownload(store, { today, includesAudio: true });

function listTransferredDates() {
  return apiMock.history.get.flatMap((request) => request.params.date ?? []);
}

test('stores today to today+29 in two requests', async () => {
  await downloadText();

  const dates = await listStoredDates(files);
  expect([dates.length, dates.at(-1), apiMock.history.get.length]).toEqual([30, '2027-03-04', 2]);
});

test('reports the audio size without downloading audio', async () => {
  await downloadText();

  expect(useDownloadStore.getState().audioByteCount).toBe(30_000);
  expect(files.downloadFile).not.toHaveBeenCalled();
});

test('a second download skips unchanged days', async () => {
  await downloadText();
  apiMock.resetHistory();

  await downloadText();

  expect(listTransferredDates()).toEqual([]);
});

test('a correction transfers only the corrected day', async () => {
  await downloadText();
  apiMock.resetHistory();
  bundles[3] = createBundle({ date: '2027-02-06', name: 'Poprawiony', revision: '2' });

  await refreshCorrectedDays(store, today);

  expect(listTransferredDates()).toEqual(['2027-02-06']);
  expect((await readDay(files, '2027-02-06')).bundle.day.name).toBe('Poprawiony');
});

test('a corrupt day is downloaded again', async () => {
  await downloadText();
  apiMock.resetHistory();
  files.contents.set('liturgy/days/2027-02-05.json', '{"bundle":');

  await refreshCorrectedDays(store, today);

  expect(listTransferredDates()).toEqual(['2027-02-05']);
});

test('a full disk keeps the finished days', async () => {
  files.writeText.mockImplementation(async (path, text) => {
    if (path.includes('2027-02-05')) throw new StorageFullError(path);
    files.contents.set(path, text);
  });

  await downloadText();

  expect(useDownloadStore.getState()).toMatchObject({
    status: 'storageFull',
    completedDayCount: 2,
  });
  expect(await listStoredDates(files)).toEqual(['2027-02-03', '2027-02-04']);
});

test('a connection lost during audio keeps all text', async () => {
  files.downloadFile.mockRejectedValue(new Error('Connection reset.'));

  await downloadWithAudio();

  expect(useDownloadStore.getState().status).toBe('failed');
  expect(await listStoredDates(files)).toHaveLength(30);
});

test('resuming after a cancel downloads each recording once', async () => {
  files.downloadFile.mockImplementationOnce(async (url, path) => {
    files.contents.set(path, url);
    cancelDownload();
  });
  await downloadWithAudio();
  expect(files.downloadFile).toHaveBeenCalledTimes(1);

  await downloadWithAudio();

  expect(files.downloadFile).toHaveBeenCalledTimes(30);
});

test('the purge removes past days with their recordings', async () => {
  await downloadWithAudio();

  await purgePastDays(files, '2027-03-04');

  expect(await listStoredDates(files)).toEqual(['2027-03-04']);
  expect(await findAudioUri(files, '/media/2027-03-03.mp3')).toMatch(/^https:/);
  expect(await findAudioUri(files, '/media/2027-03-04.mp3')).toMatch(/^file:/);
});

test('a response of the wrong shape leaves the stored day whole', async () => {
  await downloadText();
  bundles[3] = { day: { ...bundles[3].day, revision: '2' } };

  await downloadText();

  expect(useDownloadStore.getState().status).toBe('failed');
  expect((await readDay(files, '2027-02-06')).bundle.formularies).toHaveLength(1);
});

describe('a recording that the system has evicted', () => {
  const audioUrl = '/media/2027-02-05.mp3';

  beforeEach(async () => {
    await downloadWithAudio();
    files.contents.delete(getAudioPath(audioUrl));
    files.downloadFile.mockClear();
  });

  test('is streamed', async () => {
    expect(await findAudioUri(files, audioUrl)).toBe('https://api.test/media/2027-02-05.mp3');
  });

  test('is the only one that the next download fetches', async () => {
    await downloadWithAudio();

    expect(files.downloadFile.mock.calls.map(([url]) => url)).toEqual([
      'https://api.test/media/2027-02-05.mp3',
    ]);
  });
});
