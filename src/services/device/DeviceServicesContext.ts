import { createContext, use, type ComponentType } from 'react';

import type { AudioService } from './audio';
import type { CalendarService } from './calendar';
import type { DisplayService } from './display';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { MapViewProps } from './MapView';
import type { NotificationService } from './notifications';
import type { PrintService } from './printing';
import type { SecureStorageService } from './secureStorage';
import type { SharingService } from './sharing';
import type { WebViewProps } from './WebView';

/** The capabilities that need a phone. Features import only the types of these modules. */
export interface DeviceServices {
  audio: AudioService;
  calendar: CalendarService;
  display: DisplayService;
  files: FileService;
  location: LocationService;
  notifications: NotificationService;
  printing: PrintService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices was called outside DeviceServicesContext.');
  return services;
}
