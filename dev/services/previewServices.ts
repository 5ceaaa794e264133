import { createHttpDoughCheckClient } from '@/services/httpDoughCheckClient';
import { getReleaseSettings } from '@/services/releaseSettings';
import { randomUUID } from 'expo-crypto';

import type { PreviewServices } from '../devServices';
import { createAdjustableClock } from './adjustableClock';
import { createFakeBilling } from './fakeBilling';
import { createFakeDoughCheckClient } from './fakeDoughCheckClient';
import { createFakeNetwork } from './fakeNetwork';
import { createPreviewDatabase } from './previewDatabase';
import { createPreviewDateTimePicker } from './previewDateTimePicker';
import { createPreviewFiles } from './previewFiles';
import { createPreviewPhotoPicker } from './previewPhotoPicker';
import { createPreviewPhotoStorage } from './previewPhotoStorage';
import { createPreviewPrinter } from './previewPrinter';
import { createPreviewReminders } from './previewReminders';
import { createPreviewSharing } from './previewSharing';
import { createPreviewSystem } from './previewSystem';
import { createPreviewWidgets } from './previewWidgets';

export async function createPreviewServices(): Promise<PreviewServices> {
  const clock = createAdjustableClock();
  const network = createFakeNetwork();
  return {
    billing: createFakeBilling(network, localStorage),
    clock,
    createId: randomUUID,
    database: await createPreviewDatabase(),
    dateTimePicker: createPreviewDateTimePicker(),
    doughCheckClient: createFakeDoughCheckClient(
      createHttpDoughCheckClient(getReleaseSettings().doughCheckUrl),
    ),
    files: createPreviewFiles(),
    haptics: { play: () => undefined },
    network,
    photoPicker: createPreviewPhotoPicker(),
    photoStorage: await createPreviewPhotoStorage(),
    printer: createPreviewPrinter(),
    reminders: createPreviewReminders(clock),
    sharing: createPreviewSharing(),
    system: createPreviewSystem(),
    widgets: createPreviewWidgets(),
  };
}
