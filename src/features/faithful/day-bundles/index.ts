export { DayFallback } from './components/DayFallback';
export { DownloadButton } from './components/DownloadButton';
export { findAudioUri } from './dayFiles';
export { useDayBundleQuery } from './hooks/useDayBundleQuery';
export { useClearDownloads, useDownloadSummaryQuery } from './hooks/useDownloadStorage';
export { useStoredDaySync } from './hooks/useStoredDaySync';
export { DAY_REVALIDATION_KEY } from './queryKeys';
