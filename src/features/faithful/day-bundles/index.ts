export { DownloadButton } from './components/DownloadButton';
export { NotDownloadedState } from './components/NotDownloadedState';
export { findAudioUri } from './dayFiles';
export { useDayBundleQuery } from './hooks/useDayBundleQuery';
export { useClearDownloads, useDownloadSummaryQuery } from './hooks/useDownloadStorage';
export { useStoredDaySync } from './hooks/useStoredDaySync';
export { DAY_REVALIDATION_KEY } from './queryKeys';
