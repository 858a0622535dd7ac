/** The single store of day bundles: one JSON file per date, and one file per recording. */
import { resolveApiUrl } from '@/services/api/apiUrl';
import type { DayBundle } from '@/services/api/generated';
import { AUDIO_DIRECTORY } from '@/services/device/cacheDirectories';
import type { FileService } from '@/services/device/files';
import { readJson, writeJson } from '@/services/storage/jsonFiles';
import { hashText } from '@/utils/text';

export const ROOT_DIRECTORY = 'liturgy';
export const DAY_DIRECTORY = `${ROOT_DIRECTORY}/days`;

export interface StoredDay {
  bundle: DayBundle;
  /** Epoch milliseconds at which the server last confirmed the bundle. */
  checkedAt: number;
  etag?: string;
}

function getDayPath(date: string): string {
  return `${DAY_DIRECTORY}/${date}.json`;
}

export function getAudioPath(audioUrl: string): string {
  // iOS detects the audio format by the file extension.
  return `${AUDIO_DIRECTORY}/${hashText(audioUrl).toString(36)}.${audioUrl.split('.').pop()}`;
}

export function listAudioUrls(bundle: DayBundle): string[] {
  return bundle.formularies.flatMap((formulary) => formulary.audioUrl ?? []);
}

export function readDay(files: FileService, date: string): Promise<StoredDay | null> {
  return readJson<StoredDay>(files, getDayPath(date));
}

export async function readBundles(files: FileService, dates: string[]): Promise<DayBundle[]> {
  const storedDays = await Promise.all(dates.map((date) => readDay(files, date)));
  return storedDays.flatMap((storedDay) => storedDay?.bundle ?? []);
}

export function writeDay(files: FileService, storedDay: StoredDay): Promise<void> {
  return writeJson(files, getDayPath(storedDay.bundle.day.date), storedDay);
}

export async function listStoredDates(files: FileService): Promise<string[]> {
  const dayFiles = await files.listFiles(DAY_DIRECTORY);
  return dayFiles.map(({ path }) => path.slice(DAY_DIRECTORY.length + 1, -'.json'.length)).sort();
}

/** Returns the downloaded recording's URI, or else its address on the server. */
export async function findAudioUri(files: FileService, audioUrl: string): Promise<string> {
  return (await files.getUri(getAudioPath(audioUrl))) ?? resolveApiUrl(audioUrl);
}

/** Deletes the days before `today`, and the recordings that no remaining day uses. */
export async function purgePastDays(files: FileService, today: string): Promise<void> {
  // Listed first, so that a recording that a concurrent download adds is never deleted.
  const audioFiles = await files.listFiles(AUDIO_DIRECTORY);
  const dates = await listStoredDates(files);
  for (const date of dates) {
    if (date < today) await files.deleteFile(getDayPath(date));
  }
  if (audioFiles.length === 0) return;

  const usedPaths = new Set(
    (await readBundles(files, dates)).flatMap(listAudioUrls).map(getAudioPath),
  );
  for (const { path } of audioFiles) {
    if (!usedPaths.has(path)) await files.deleteFile(path);
  }
}
