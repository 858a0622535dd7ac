import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { REQUEST_TIMEOUT_MS } from '@/services/api/client';

import { StorageFullError } from './errors';
import { resolveRoot } from './fileRoots';

const PARTIAL_SUFFIX = '.partial';
const MIN_FREE_BYTES = 10_000_000;
const PREFIX_BYTE_COUNT = 256;
// The optional group is the UTF-8 byte order mark.
const EMPTY_HTML_OR_JSON = /^(\xef\xbb\xbf)?\s*([<{[]|null|$)/;

export interface StoredFile {
  path: string;
  size: number;
  modifiedAt: number;
}

export interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Files outside `CACHE_DIRECTORIES` stay until deleted. Writes and downloads are atomic. */
export interface FileService {
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Rejects when no byte arrives for 10 s, and when the response is empty, HTML or JSON. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<void>;
  /** Returns a URI for a player or the share sheet, or null when the file is missing. */
  getUri(path: string): Promise<string | null>;
  listFiles(directory: string): Promise<StoredFile[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}

let writeCount = 0;

async function writeAtomically(
  path: string,
  write: (file: File) => Promise<unknown>,
): Promise<void> {
  const target = new File(await resolveRoot(path), path);
  writeCount += 1;
  // The system clears the cache directory, so a file left by a killed app does not accumulate.
  const partial = new File(Paths.cache, `${writeCount}${PARTIAL_SUFFIX}`);
  try {
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await write(partial);
    await partial.move(target, { overwrite: true });
  } catch (error) {
    const isStorageFull = Paths.availableDiskSpace < MIN_FREE_BYTES;
    if (partial.exists) partial.delete();
    throw isStorageFull ? new StorageFullError(path) : error;
  }
}

async function downloadWithStallTimeout(
  url: string,
  file: File,
  options: DownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let stallTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
  if (options.signal?.aborted) abortDownload();
  options.signal?.addEventListener('abort', abortDownload);
  try {
    await File.downloadFileAsync(url, file, {
      headers: options.headers,
      idempotent: true,
      signal: controller.signal,
      onProgress: () => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
      },
    });
  } finally {
    clearTimeout(stallTimer);
    options.signal?.removeEventListener('abort', abortDownload);
  }
}

/** A captive portal answers with its own text and status 200, and a download reports no content type. */
async function validateDownload(url: string, file: File): Promise<void> {
  const handle = file.open(FileMode.ReadOnly);
  const prefix = await handle.readBytes(PREFIX_BYTE_COUNT).finally(() => handle.close());
  if (EMPTY_HTML_OR_JSON.test(String.fromCharCode(...prefix)))
    throw new Error(`Response to "${url}" is empty, HTML or JSON.`);
}

async function findFile(path: string): Promise<File | null> {
  const file = new File(await resolveRoot(path), path);
  return file.exists ? file : null;
}

export const fileService: FileService = {
  readText: async (path) => (await findFile(path))?.text() ?? null,
  writeText: (path, text) => writeAtomically(path, (file) => file.write(text)),
  downloadFile: (url, path, options = {}) =>
    writeAtomically(path, async (file) => {
      await downloadWithStallTimeout(url, file, options);
      await validateDownload(url, file);
    }),
  getUri: async (path) => (await findFile(path))?.uri ?? null,
  deleteFile: async (path) => (await findFile(path))?.delete(),

  async listFiles(path) {
    const directory = new Directory(await resolveRoot(path), path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        path: `${path}/${file.name}`,
        size: file.size,
        modifiedAt: file.lastModified ?? Date.now(),
      }));
  },

  async deleteDirectory(path) {
    const directory = new Directory(await resolveRoot(path), path);
    if (directory.exists) directory.delete();
  },
};
