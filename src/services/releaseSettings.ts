import Constants from 'expo-constants';

import {
  DEVELOPMENT_SETTINGS,
  releaseSettingsSchema,
  type ReleaseSettings,
} from '@/domain/releaseSettings';

/** Reads the settings that `withReleaseSettings` embeds. A config without them gets the defaults. */
export function getReleaseSettings(): ReleaseSettings {
  return releaseSettingsSchema.parse(
    Constants.expoConfig?.extra?.releaseSettings ?? DEVELOPMENT_SETTINGS,
  );
}
