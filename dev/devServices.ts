import type { Services } from '@/services/services';

import type { AdjustableClock } from './services/adjustableClock';
import type { FakeBilling } from './services/fakeBilling';
import type { FakeDoughCheckClient } from './services/fakeDoughCheckClient';
import type { FakeNetwork } from './services/fakeNetwork';
import type { PreviewPhotoPicker } from './services/previewPhotoPicker';
import type { PreviewPhotoStorage } from './services/previewPhotoStorage';
import type { PreviewReminders } from './services/previewReminders';
import type { PreviewWidgets } from './services/previewWidgets';

/** In a development build on a phone, only the store and the dough check are stand-ins. */
export interface DevServices extends Services {
  billing: FakeBilling;
  doughCheckClient: FakeDoughCheckClient;
}

export interface PreviewServices extends DevServices {
  clock: AdjustableClock;
  network: FakeNetwork;
  photoPicker: PreviewPhotoPicker;
  photoStorage: PreviewPhotoStorage;
  reminders: PreviewReminders;
  widgets: PreviewWidgets;
}
