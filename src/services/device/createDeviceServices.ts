import { audioService } from './audio';
import { calendarService } from './calendar';
import type { DeviceServices } from './DeviceServicesContext';
import { displayService } from './display';
import { fileService } from './files';
import { locationService } from './location';
import { NativeMapView } from './MapView';
import { notificationService } from './notifications';
import { printService } from './printing';
import { secureStorageService } from './secureStorage';
import { sharingService } from './sharing';
import { NativeWebView } from './WebView';

export function createDeviceServices(): DeviceServices {
  return {
    audio: audioService,
    calendar: calendarService,
    display: displayService,
    files: fileService,
    location: locationService,
    notifications: notificationService,
    printing: printService,
    secureStorage: secureStorageService,
    sharing: sharingService,
    MapView: NativeMapView,
    WebView: NativeWebView,
  };
}
