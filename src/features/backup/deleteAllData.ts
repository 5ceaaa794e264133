import { deleteAllRows } from '@/db/backupRepository';
import {
  hasRequestedPermission,
  savePermissionRequested,
} from '@/features/reminders/reminderPermission';
import type { Services } from '@/services/services';

/** Keeps the purchase. Reminders and widgets follow the emptied database by reconciliation. */
export function deleteAllData({ database, files, photoStorage }: Services): void {
  // Rows go first: if their transaction fails, no record has lost its photo.
  database.write([], () => {
    // The system does not show its prompt again, so the banner must keep leading to its settings.
    const wasPermissionRequested = hasRequestedPermission(database);
    deleteAllRows(database);
    if (wasPermissionRequested) savePermissionRequested(database);
  });
  photoStorage.deleteAllPhotos();
  files.deleteOutputFiles();
}
