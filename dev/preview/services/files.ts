import { createStore, del, entries, get, set } from 'idb-keyval';

import { StorageFullError } from '@/services/device/errors';
import type { FileService, StoredFile } from '@/services/device/files';

const store = createStore('rozeta-files', 'files');

async function writeFile(path: string, content: Blob): Promise<void> {
  try {
    await set(
      path,
      new File([content], path, { type: content.type, lastModified: Date.now() }),
      store,
    );
  } catch (error) {
    throw (error as Error).name === 'QuotaExceededError' ? new StorageFullError(path) : error;
  }
}

async function listFiles(directory: string): Promise<StoredFile[]> {
  return (await entries<string, File>(store))
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, file]) => ({ path, size: file.size, modifiedAt: file.lastModified }));
}

/** Keeps files in IndexedDB, so they survive a reload. */
export const browserFileService: FileService = {
  readText: async (path) => (await get<File>(path, store))?.text() ?? null,
  writeText: (path, text) => writeFile(path, new Blob([text])),
  listFiles,
  deleteFile: (path) => del(path, store),

  async downloadFile(url, path, options) {
    const response = await fetch(url, { ...options, cache: 'no-store' });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}.`);
    const content = await response.blob();
    if (content.size === 0 || /html|json/.test(content.type))
      throw new Error(`Response to "${url}" is empty, HTML or JSON.`);
    await writeFile(path, content);
  },

  async getUri(path) {
    const file = await get<File>(path, store);
    return file ? URL.createObjectURL(file) : null;
  },

  async deleteDirectory(directory) {
    for (const file of await listFiles(directory)) await del(file.path, store);
  },
};
