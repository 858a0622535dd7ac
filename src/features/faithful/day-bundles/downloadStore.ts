/** The state of "Download 30 days". It outlives the sheet, so a download continues behind it. */
import { create } from 'zustand';

import { resolveApiUrl } from '@/services/api/apiUrl';
import type { DayBundle } from '@/services/api/generated';
import { StorageFullError } from '@/services/device/errors';
import type { FileService } from '@/services/device/files';
import { listDates } from '@/utils/dates';

import { getAudioPath, listAudioUrls, readBundles } from './dayFiles';
import { DOWNLOAD_DAY_COUNT, fetchChangedDays, fetchManifest, type DayStore } from './daySync';

interface DownloadState {
  status: 'idle' | 'running' | 'completed' | 'cancelled' | 'failed' | 'storageFull';
  completedDayCount: number;
  includesAudio: boolean;
  audioByteCount: number;
}

interface DownloadOptions {
  today: string;
  includesAudio: boolean;
}

export const useDownloadStore = create<DownloadState>(() => ({
  status: 'idle',
  completedDayCount: 0,
  includesAudio: false,
  audioByteCount: 0,
}));

let activeController: AbortController | undefined;

function sumAudioBytes(bundles: DayBundle[]): number {
  const formularies = bundles.flatMap((bundle) => bundle.formularies);
  const sizesByUrl = new Map(
    formularies.map((formulary) => [formulary.audioUrl, formulary.audioByteCount]),
  );
  return [...sizesByUrl.values()].reduce((total, size) => total + size, 0);
}

async function downloadMissingAudio(
  files: FileService,
  bundle: DayBundle,
  signal: AbortSignal,
): Promise<void> {
  for (const url of listAudioUrls(bundle)) {
    const path = getAudioPath(url);
    const isMissing = (await files.getUri(path)) === null;
    if (isMissing && !signal.aborted)
      await files.downloadFile(resolveApiUrl(url), path, { signal });
  }
}

/** Replaces a running download. Stored days and recordings are skipped, so it also resumes. */
export async function startDownload(
  store: DayStore,
  { today, includesAudio }: DownloadOptions,
): Promise<void> {
  activeController?.abort();
  activeController = new AbortController();
  const { signal } = activeController;
  const updateState = (changes: Partial<DownloadState>) => {
    if (!signal.aborted) useDownloadStore.setState(changes);
  };
  const onProgress = (completedDayCount: number) => updateState({ completedDayCount });

  updateState({ status: 'running', completedDayCount: 0, includesAudio });
  try {
    // All text comes before any audio, so a weak connection still yields every reading.
    const manifest = await fetchManifest(store.files, today, signal);
    await fetchChangedDays(store, manifest, {
      signal,
      onProgress: includesAudio ? undefined : onProgress,
    });
    const bundles = await readBundles(store.files, listDates(today, DOWNLOAD_DAY_COUNT));
    updateState({ audioByteCount: sumAudioBytes(bundles) });

    if (includesAudio) {
      for (const [index, bundle] of bundles.entries()) {
        await downloadMissingAudio(store.files, bundle, signal);
        onProgress(index + 1);
      }
    }
    updateState({ status: 'completed' });
  } catch (error) {
    updateState({ status: error instanceof StorageFullError ? 'storageFull' : 'failed' });
  }
}

export function cancelDownload(): void {
  activeController?.abort();
  useDownloadStore.setState({ status: 'cancelled' });
}
