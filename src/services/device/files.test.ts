import { File, Paths } from 'expo-file-system';

import { StorageFullError } from './errors';
import { fileService } from './files';

const mockContents = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'document', cache: 'cache' },
  FileMode: { ReadOnly: 'r' },
  File: class {
    static downloadFileAsync = jest.fn();
    parentDirectory = { create: jest.fn() };

    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockContents.has(this.uri);
    }
    delete() {
      mockContents.delete(this.uri);
    }
    open() {
      const bytes = Buffer.from(mockContents.get(this.uri));
      return { readBytes: async (length) => bytes.subarray(0, length), close: jest.fn() };
    }
    async text() {
      return mockContents.get(this.uri);
    }
    async write(text) {
      mockContents.set(this.uri, text);
    }
    async move(target) {
      await target.write(await this.text());
      this.delete();
    }
  },
}));

function mockInterruptedDownload() {
  File.downloadFileAsync.mockImplementation(async (_, file) => {
    await file.write('partial');
    throw new Error('Write failed.');
  });
}

function startPendingDownload() {
  jest.useFakeTimers();
  File.downloadFileAsync.mockReturnValue(new Promise(() => {}));
  void fileService.downloadFile('https://api.test/a.mp3', 'a.mp3');
  return File.downloadFileAsync.mock.lastCall[2];
}

beforeEach(() => {
  mockContents.clear();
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

  expect([...mockContents]).toEqual([['document/a.mp3', 'complete']]);
});

test('a failure on a full disk is a StorageFullError', async () => {
  Paths.availableDiskSpace = 0;
  mockInterruptedDownload();

  await expect(fileService.downloadFile('https://api.test/a.mp3', 'a.mp3')).rejects.toThrow(
    StorageFullError,
  );
});

test('a download that stalls for 10 s is aborted', () => {
  const { signal } = startPendingDownload();

  jest.advanceTimersByTime(10_000);

  expect(signal.aborted).toBe(true);
});

test('a slow download continues while bytes arrive', () => {
  const { signal, onProgress } = startPendingDownload();

  jest.advanceTimersByTime(9_000);
  onProgress();
  jest.advanceTimersByTime(9_000);

  expect(signal.aborted).toBe(false);
});

test('a completed download is stored', async () => {
  File.downloadFileAsync.mockImplementation((_, file) => file.write('%PDF-1.7'));

  await fileService.downloadFile('https://api.test/a.pdf', 'a.pdf');

  expect([...mockContents]).toEqual([['document/a.pdf', '%PDF-1.7']]);
});

test.each(['<!DOCTYPE html>', '\ufeff\r\n <html>', ''])(
  'a download of %j is rejected and not stored',
  async (body) => {
    File.downloadFileAsync.mockImplementation((_, file) => file.write(body));

    await expect(fileService.downloadFile('https://api.test/a.mp3', 'a.mp3')).rejects.toThrow(
      'is empty or HTML',
    );

    expect(mockContents.size).toBe(0);
  },
);
