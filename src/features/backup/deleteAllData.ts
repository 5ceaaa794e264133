import { deleteAllRows } from '@/db/backupRepository';
import type { Services } from '@/services/services';

/** Keeps the purchase. Reminders and widgets follow the emptied database by reconciliation. */
export function deleteAllData({ database, files, photoStorage }: Services): void {
  // Rows go first: if their transaction fails, no record has lost its photo.
  deleteAllRows(database);
  photoStorage.deleteAllPhotos();
  files.deleteOutputFiles();
}
