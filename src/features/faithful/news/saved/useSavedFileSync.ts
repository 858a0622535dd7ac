import { useEffect } from 'react';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { syncSavedFiles } from './savedFiles';

/** Unstarring keeps an article's files so that Undo works offline. The next launch deletes them. */
export function useSavedFileSync(): void {
  const { files } = useDeviceServices();
  useEffect(() => void syncSavedFiles(files).catch(console.warn), [files]);
}
