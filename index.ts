import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/root/AppRoot';
import { startApp } from '@/root/startApp';
import { createDeviceServices } from '@/services/device/deviceServices';

const services = createDeviceServices();
startApp(services);
registerRootComponent(() => createElement(AppRoot, { services }));
