/** Brings stored days up to date with the server. */
import type { QueryClient } from '@tanstack/react-query';

import {
  listDayBundles,
  listDays,
  type DayBundle,
  type LiturgicalDay,
  type LiturgicalDayList,
} from '@/services/api/generated';
import { revalidateResponse, type CachedResponse } from '@/services/api/publicQuery';
import type { FileService } from '@/services/device/files';
import { readJson, writeJson } from '@/services/storage/jsonFiles';
import { addDays } from '@/utils/dates';

import { listStoredDates, readBundles, ROOT_DIRECTORY, writeDay, type StoredDay } from './dayFiles';
import { STORED_DAY_KEY } from './queryKeys';

export const DOWNLOAD_DAY_COUNT = 30;

const MANIFEST_PATH = `${ROOT_DIRECTORY}/manifest.json`;

export interface DayStore {
  files: FileService;
  queryClient: QueryClient;
}

/** Screens get the day even when the write then fails. */
function saveDay(
  { files, queryClient }: DayStore,
  bundle: DayBundle,
  etag?: string,
): Promise<void> {
  const storedDay = { bundle, etag, checkedAt: Date.now() };
  queryClient.setQueryData([STORED_DAY_KEY, bundle.day.date], storedDay);
  return writeDay(files, storedDay);
}

export async function revalidateDay(store: DayStore, date: string): Promise<void> {
  const storedDay = store.queryClient.getQueryData<StoredDay | null>([STORED_DAY_KEY, date]);
  const { body, etag } = await revalidateResponse<{ items: DayBundle[] }>(
    (options) => listDayBundles({ date: [date] }, options),
    storedDay ? { body: { items: [storedDay.bundle] }, etag: storedDay.etag } : undefined,
  );
  // A full disk must not turn a successful read into an error.
  for (const bundle of body.items) await saveDay(store, bundle, etag).catch(console.warn);
}

/** Returns the 30 days from `today`, each with its current revision. */
export async function fetchManifest(
  files: FileService,
  today: string,
  signal?: AbortSignal,
): Promise<LiturgicalDay[]> {
  const range = { from: today, to: addDays(today, DOWNLOAD_DAY_COUNT - 1) };
  const cached = await readJson<CachedResponse<LiturgicalDayList>>(files, MANIFEST_PATH);
  const manifest = await revalidateResponse(
    (options) => listDays(range, { ...options, signal }),
    cached ?? undefined,
  );
  if (manifest !== cached) await writeJson(files, MANIFEST_PATH, manifest);
  return manifest.body.items;
}

/** Fetches, in one request, those of `days` that are missing or have another revision. */
export async function fetchChangedDays(
  store: DayStore,
  days: LiturgicalDay[],
  options: { signal?: AbortSignal; onProgress?: (currentDayCount: number) => void } = {},
): Promise<void> {
  const dates = days.map((day) => day.date);
  const revisions = new Map(
    (await readBundles(store.files, dates)).map(({ day }) => [day.date, day.revision]),
  );
  const changedDates = days
    .filter((day) => day.revision !== revisions.get(day.date))
    .map((day) => day.date);
  let currentDayCount = days.length - changedDates.length;
  options.onProgress?.(currentDayCount);
  if (changedDates.length === 0) return;

  const response = await listDayBundles({ date: changedDates }, { signal: options.signal });
  for (const bundle of response.data.items) {
    if (options.signal?.aborted) return;
    await saveDay(store, bundle);
    currentDayCount += 1;
    options.onProgress?.(currentDayCount);
  }
}

export async function refreshCorrectedDays(store: DayStore, today: string): Promise<void> {
  const storedDates = await listStoredDates(store.files);
  // The Today screen revalidates its own date.
  if (!storedDates.some((date) => date > today)) return;

  const manifest = await fetchManifest(store.files, today);
  await fetchChangedDays(
    store,
    manifest.filter((day) => storedDates.includes(day.date)),
  );
}
