import type { Scenario } from './scenario';

const SLOW_READ_MS = 700;

// Each of these follows a scenario that adds photos, as in `sample,photos-lost`.
export const backupScenarios: Record<string, Scenario> = {
  /** The state after Android restores its cloud backup, which has no photos. */
  'photos-lost': ({ photoStorage }) => photoStorage.deleteAllPhotos(),

  /** Keeps a backup's progress dialog open for a few seconds. */
  'photos-slow': ({ photoStorage }) => {
    const { readBytes } = photoStorage;
    photoStorage.readBytes = async (fileName) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
      return readBytes(fileName);
    };
  },
};
