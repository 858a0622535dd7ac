export class StorageFullError extends Error {
  constructor(path: string) {
    super(`No free disk space to write "${path}".`);
  }
}
