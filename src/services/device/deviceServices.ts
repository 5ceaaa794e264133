import { randomUUID } from 'expo-crypto';

import { createHttpDoughCheckClient } from '../httpDoughCheckClient';
import { getReleaseSettings } from '../releaseSettings';
import type { Services } from '../services';
import { createDeviceBilling } from './deviceBilling';
import { createDeviceClock } from './deviceClock';
import { createDeviceDatabase } from './deviceDatabase';
import { createDeviceDateTimePicker } from './deviceDateTimePicker';
import { createDeviceFiles } from './deviceFiles';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceNetwork } from './deviceNetwork';
import { createDevicePhotoPicker } from './devicePhotoPicker';
import { createDevicePhotoStorage } from './devicePhotoStorage';
import { createDevicePrinter } from './devicePrinter';
import { createDeviceReminders } from './deviceReminders';
import { createDeviceSharing } from './deviceSharing';
import { createDeviceSystem } from './deviceSystem';
import { createDeviceWidgets } from './deviceWidgets';

export function createDeviceServices(): Services {
  return {
    createId: randomUUID,
    billing: createDeviceBilling(),
    clock: createDeviceClock(),
    database: createDeviceDatabase(),
    dateTimePicker: createDeviceDateTimePicker(),
    doughCheckClient: createHttpDoughCheckClient(getReleaseSettings().doughCheckUrl),
    files: createDeviceFiles(),
    haptics: createDeviceHaptics(),
    network: createDeviceNetwork(),
    photoPicker: createDevicePhotoPicker(),
    photoStorage: createDevicePhotoStorage(),
    printer: createDevicePrinter(),
    reminders: createDeviceReminders(),
    sharing: createDeviceSharing(),
    system: createDeviceSystem(),
    widgets: createDeviceWidgets(),
  };
}
