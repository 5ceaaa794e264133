import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createLocalization } from '@/i18n/localization';

import { createFakeSystem } from './fakes/fakeSystem';

/** The default settings on the fake system, with overrides for each. */
export function createTestLocalization(settings = {}, preferences = {}) {
  return createLocalization({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    systemPreferences: { ...createFakeSystem().preferences, ...preferences },
  });
}
