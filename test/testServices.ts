import { randomUUID } from 'node:crypto';

import { createFakeClock } from './fakes/fakeClock';
import { createFakeFiles } from './fakes/fakeFiles';
import { createFakePhotoPicker } from './fakes/fakePhotoPicker';
import { createFakePhotoStorage } from './fakes/fakePhotoStorage';
import { createFakePrinter } from './fakes/fakePrinter';
import { createFakeReminders } from './fakes/fakeReminders';
import { createFakeSharing } from './fakes/fakeSharing';
import { createFakeSystem } from './fakes/fakeSystem';
import { createFakeWidgets } from './fakes/fakeWidgets';
import { createTestDatabase } from './testDatabase';
import { createFakeBilling } from '../dev/services/fakeBilling';
import { createFakeDoughCheckClient } from '../dev/services/fakeDoughCheckClient';
import { createFakeNetwork } from '../dev/services/fakeNetwork';

/** Saturday 9 January 2027, 13:10 local time. */
export const TEST_NOW = Date.parse('2027-01-09T13:10');

/** A fresh install. Choose a date with `dateTimePicker.open.mockResolvedValue(timestamp)`. */
export function createTestServices() {
  const clock = createFakeClock(TEST_NOW);
  const network = createFakeNetwork();
  return {
    billing: createFakeBilling(network),
    clock,
    createId: () => randomUUID(),
    database: createTestDatabase(),
    dateTimePicker: { presentation: 'dialog', open: jest.fn(async () => null) },
    doughCheckClient: createFakeDoughCheckClient(),
    files: createFakeFiles(),
    haptics: { play: jest.fn() },
    network,
    photoPicker: createFakePhotoPicker(),
    photoStorage: createFakePhotoStorage(),
    printer: createFakePrinter(),
    reminders: createFakeReminders(clock),
    sharing: createFakeSharing(),
    system: createFakeSystem(),
    widgets: createFakeWidgets(),
  };
}
