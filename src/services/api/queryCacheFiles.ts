import type { AsyncStorage, PersistedQuery } from '@tanstack/query-persist-client-core';

import type { FileService } from '@/services/device/files';
import { readJson, writeJson } from '@/services/storage/jsonFiles';
import { hashText } from '@/utils/text';

export const QUERY_CACHE_DIRECTORY = 'queries';

const MAX_FILE_AGE_MS = 180 * 24 * 60 * 60 * 1000;

function getPath(key: string): string {
  return `${QUERY_CACHE_DIRECTORY}/${hashText(key).toString(36)}.json`;
}

export function createQueryStorage(files: FileService): AsyncStorage<PersistedQuery> {
  return {
    getItem: (key) => readJson<PersistedQuery>(files, getPath(key)),
    setItem: (key, value) => writeJson(files, getPath(key), value),
    removeItem: (key) => files.deleteFile(getPath(key)),
  };
}

export async function purgeOldQueryFiles(files: FileService): Promise<void> {
  for (const file of await files.listFiles(QUERY_CACHE_DIRECTORY)) {
    if (Date.now() - file.modifiedAt > MAX_FILE_AGE_MS) await files.deleteFile(file.path);
  }
}
