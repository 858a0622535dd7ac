import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { setApiUrl } from '@/services/api/apiUrl';
import type { DeviceServices } from '@/services/device/DeviceServicesContext';

import { PREVIEW_PORT_OFFSET } from './ports';
import { browserAudioService } from './services/audio';
import { browserCalendarService } from './services/calendar';
import { browserDisplayService } from './services/display';
import { browserFileService } from './services/files';
import { browserLocationService } from './services/location';
import { BrowserMapView } from './services/MapView';
import { browserNotificationService } from './services/notifications';
import { browserPrintService } from './services/printing';
import { browserSecureStorageService } from './services/secureStorage';
import { browserSharingService } from './services/sharing';
import { BrowserWebView } from './services/WebView';

const services: DeviceServices = {
  audio: browserAudioService,
  calendar: browserCalendarService,
  display: browserDisplayService,
  files: browserFileService,
  location: browserLocationService,
  notifications: browserNotificationService,
  printing: browserPrintService,
  secureStorage: browserSecureStorageService,
  sharing: browserSharingService,
  MapView: BrowserMapView,
  WebView: BrowserWebView,
};

setApiUrl(`http://${location.hostname}:${Number(location.port) - PREVIEW_PORT_OFFSET}`);

registerRootComponent(() => createElement(App, { services }));
