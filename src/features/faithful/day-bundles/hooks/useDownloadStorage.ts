import { useMutation, useQuery } from '@tanstack/react-query';

import { AUDIO_DIRECTORY } from '@/services/device/cacheDirectories';
import type { FileService } from '@/services/device/files';

import { DAY_DIRECTORY, listStoredDates, ROOT_DIRECTORY } from '../dayFiles';
import { cancelDownload } from '../downloadStore';
import { DAY_REVALIDATION_KEY, DOWNLOAD_SUMMARY_KEY, STORED_DAY_KEY } from '../queryKeys';
import { useDayStore } from './useDayStore';

interface DownloadSummary {
  dates: string[];
  hasAudio: boolean;
  byteCount: number;
}

async function summarizeDownloads(files: FileService): Promise<DownloadSummary> {
  const audioFiles = await files.listFiles(AUDIO_DIRECTORY);
  const allFiles = [...(await files.listFiles(DAY_DIRECTORY)), ...audioFiles];
  return {
    dates: await listStoredDates(files),
    hasAudio: audioFiles.length > 0,
    byteCount: allFiles.reduce((total, file) => total + file.size, 0),
  };
}

export function useDownloadSummaryQuery() {
  const { files } = useDayStore();
  return useQuery({
    queryKey: [DOWNLOAD_SUMMARY_KEY],
    queryFn: () => summarizeDownloads(files),
    staleTime: 0,
  });
}

export function useClearDownloads() {
  const { files, queryClient } = useDayStore();

  return useMutation({
    mutationFn: async () => {
      cancelDownload();
      // Recordings are under another system directory than the days.
      await files.deleteDirectory(AUDIO_DIRECTORY);
      await files.deleteDirectory(ROOT_DIRECTORY);
      // A day that is on screen stays in memory until the next launch.
      queryClient.removeQueries({ queryKey: [STORED_DAY_KEY], type: 'inactive' });
      queryClient.removeQueries({ queryKey: [DAY_REVALIDATION_KEY], type: 'inactive' });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [DOWNLOAD_SUMMARY_KEY] }),
  });
}
