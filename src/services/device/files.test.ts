import { File, Paths } from 'expo-file-system';

import { contents } from '@test/mocks/expoFileSystem';

import { StorageFullError } from './errors';
import { fileService } from './files';

jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expoFileSystem'));

function mockInterruptedDownload() {
  File.downloadFileAsync.mockImplementation(async (_, file) => {
    await file.write('partial');
    throw new Error('Write failed.');
  });
}

async function startPendingDownload(options) {
  jest.useFakeTimers();
  File.downloadFileAsync.mockReturnValue(new Promise(() => {}));
  void fileService.downloadFile('https://api.test/a.mp3', 'a.mp3', options);
  await jest.advanceTimersByTimeAsync(0);
  return File.downloadFileAsync.mock.lastCall[2];
}

beforeEach(() => {
  contents.clear();
  Paths.availableDiskSpace = 1e9;
});

test('written text is read back', async () => {
  await fileService.writeText('days/a.json', '{}');

  expect(await fileService.readText('days/a.json')).toBe('{}');
});

test('an interrupted download keeps the previous file and leaves no partial one', async () => {
  await fileService.writeText('a.mp3', 'complete');
  mockInterruptedDownload();

  await expect(fileService.downloadFile('https://api.test/a.mp3', 'a.mp3')).rejects.toThrow();

  expect([...contents]).toEqual([['document/a.mp3', 'complete']]);
});

test('a failure on a full disk is a StorageFullError', async () => {
  Paths.availableDiskSpace = 0;
  mockInterruptedDownload();

  await expect(fileService.downloadFile('https://api.test/a.mp3', 'a.mp3')).rejects.toThrow(
    StorageFullError,
  );
});

test('a download that stalls for 10 s is aborted', async () => {
  const { signal } = await startPendingDownload();

  jest.advanceTimersByTime(10_000);

  expect(signal.aborted).toBe(true);
});

test('a slow download continues while bytes arrive', async () => {
  const { signal, onProgress } = await startPendingDownload();

  jest.advanceTimersByTime(9_000);
  onProgress();
  jest.advanceTimersByTime(9_000);

  expect(signal.aborted).toBe(false);
});

test('a completed download is stored', async () => {
  File.downloadFileAsync.mockImplementation((_, file) => file.write('%PDF-1.7'));

  await fileService.downloadFile('https://api.test/a.pdf', 'a.pdf');

  expect([...contents]).toEqual([['document/a.pdf', '%PDF-1.7']]);
});

test.each(['<!DOCTYPE html>', '\ufeff\r\n <html>', '', '{"captive":true}', 'null'])(
  'a download of %j is rejected and not stored',
  async (body) => {
    File.downloadFileAsync.mockImplementation((_, file) => file.write(body));

    await expect(fileService.downloadFile('https://api.test/a.mp3', 'a.mp3')).rejects.toThrow(
      'is empty, HTML or JSON',
    );

    expect(contents.size).toBe(0);
  },
);

test('cancelling aborts a running download', async () => {
  const controller = new AbortController();
  const { signal } = await startPendingDownload({ signal: controller.signal });

  controller.abort();

  expect(signal.aborted).toBe(true);
});

test('a download that was cancelled before its start is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { signal } = await startPendingDownload({ signal: controller.signal });

  expect(signal.aborted).toBe(true);
});
