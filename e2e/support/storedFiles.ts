import { expect } from './fixtures';

/** Runs in the page, and lists the path and text of each file that the preview has stored. */
async function listStoredFiles() {
  const getResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await getResult(indexedDB.open('rozeta-files'));
  const files = await getResult(database.transaction('files').objectStore('files').getAll());
  database.close();
  return Promise.all(files.map(async (file) => `${file.name} ${await file.text()}`));
}

/** Files are written after the screen updates, so a test waits for them before a restart. */
export async function waitForStoredFile(page, pattern) {
  await expect
    .poll(() => page.evaluate(listStoredFiles))
    .toContainEqual(expect.stringMatching(pattern));
}
