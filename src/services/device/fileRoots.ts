import { Directory, Paths } from 'expo-file-system';

import { CACHE_DIRECTORIES } from './cacheDirectories';

const migrationsByDirectory = new Map<string, Promise<void>>();

/** The first release kept these among the documents. The next launch resumes a failed move. */
async function moveToCache(directory: string): Promise<void> {
  const source = new Directory(Paths.document, directory);
  if (!source.exists) return;
  const target = new Directory(Paths.cache, directory);
  target.create({ intermediates: true, idempotent: true });
  for (const entry of source.list()) await entry.move(target, { overwrite: true });
  source.delete();
}

/** Returns the system directory that holds `path`. */
export async function resolveRoot(path: string): Promise<Directory> {
  const directory = CACHE_DIRECTORIES.find((name) => `${path}/`.startsWith(`${name}/`));
  if (!directory) return Paths.document;
  if (!migrationsByDirectory.has(directory))
    migrationsByDirectory.set(directory, moveToCache(directory).catch(console.warn));
  await migrationsByDirectory.get(directory);
  return Paths.cache;
}
