import { AppRoot } from '@/root/AppRoot';
import { startApp } from '@/root/startApp';
import { createDeviceServices } from '@/services/device/deviceServices';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';

import type { DevServices } from './devServices';
import { createBillingSection } from './menu/billingSection';
import { createDoughCheckSection } from './menu/doughCheckSection';
import { addSampleData } from './scenarios/sampleData';
import { createFakeBilling } from './services/fakeBilling';
import { createFakeDoughCheckClient } from './services/fakeDoughCheckClient';

const deviceServices = createDeviceServices();
const services: DevServices = {
  ...deviceServices,
  billing: createFakeBilling(deviceServices.network),
  doughCheckClient: createFakeDoughCheckClient(deviceServices.doughCheckClient),
};

const commands = [
  { label: 'Add sample data', run: () => void addSampleData(services) },
  ...createBillingSection(services).commands,
  ...createDoughCheckSection(services).commands,
];
void registerDevMenuItems(commands.map(({ label, run }) => ({ name: label, callback: run })));

startApp(services);
registerRootComponent(() => createElement(AppRoot, { services }));
