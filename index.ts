import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { setApiUrl, validateApiUrl } from '@/services/api/apiUrl';
import { createDeviceServices } from '@/services/device/createDeviceServices';

void preventAutoHideAsync();
setApiUrl(validateApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowHttp: __DEV__ }));
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
