import { useEffect } from 'react';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { purgeUnsavedFiles } from './savedFiles';

/** Unstarring keeps an article's files so that Undo works offline. The next launch deletes them. */
export function useSavedFilePurge(): void {
  const { files } = useDeviceServices();
  useEffect(() => void purgeUnsavedFiles(files).catch(console.warn), [files]);
}
