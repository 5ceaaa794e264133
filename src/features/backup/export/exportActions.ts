import FolderArchive from 'lucide-react-native/icons/folder-archive';

import { countStoredRecords } from '@/db/backupRepository';
import type { ReportProgress } from '@/domain/backup/progress';
import { getLocalization } from '@/i18n/localization';
import type { OutputFile } from '@/services/files';
import type { Services } from '@/services/services';
import { confirmAction, showMenu } from '@/ui/overlay/prompts';
import { runAction } from '@/ui/overlay/toast';

import { KIND_ICONS } from '../kindIcons';
import { runWithProgress } from '../runWithProgress';
import { showNotice } from '../showNotice';
import { CSV_KINDS } from './csvColumns';
import { writeCsvArchive, writeCsvFile } from './writeCsv';
import { writeBackup, writeJsonExport } from './writeExport';
import { ZipLimitError } from '../zip/writeZip';

/** Like `runAction`, with the advice that suits a file that could not be written. */
export function runFileAction(action: () => unknown): void {
  runAction(action, getLocalization().t('backup.failed'));
}

async function shareExport(
  services: Services,
  writeFile: (report: ReportProgress) => Promise<OutputFile>,
): Promise<void> {
  const title = getLocalization().t('backup.progress.exporting');
  const file = await runWithProgress(services, title, writeFile);
  if (file) await services.sharing.shareFile(file);
}

export function shareJsonExport(services: Services): Promise<void> {
  return shareExport(services, (report) => writeJsonExport(services, report));
}

export function showCsvMenu(services: Services): void {
  const { t, formatNumber } = getLocalization();
  showMenu(t('backup.csv.title'), [
    ...CSV_KINDS.map((kind) => {
      const count = countStoredRecords(services.database, kind);
      return {
        title: t(`backup.kinds.${kind}`),
        subtitle: t('backup.csv.rowCount', { count, total: formatNumber(count) }),
        icon: KIND_ICONS[kind],
        onSelect: () =>
          runFileAction(() =>
            shareExport(services, (report) => writeCsvFile(services, kind, report)),
          ),
      };
    }),
    {
      title: t('backup.csv.all'),
      subtitle: t('backup.csv.allHint'),
      icon: FolderArchive,
      onSelect: () =>
        runFileAction(() => shareExport(services, (report) => writeCsvArchive(services, report))),
    },
  ]);
}

function confirmIncompleteBackup(missingPhotoCount: number): Promise<boolean> {
  const { t } = getLocalization();
  return confirmAction({
    title: t('backup.backup.missingTitle', { count: missingPhotoCount }),
    message: t('backup.backup.missingMessage'),
    confirmLabel: t('backup.backup.save'),
  });
}

export async function shareBackup(services: Services): Promise<void> {
  const { t } = getLocalization();
  try {
    const backup = await runWithProgress(services, t('backup.progress.backingUp'), (report) =>
      writeBackup(services, report),
    );
    if (!backup) return;
    const { file, missingPhotoCount } = backup;
    if (missingPhotoCount === 0 || (await confirmIncompleteBackup(missingPhotoCount))) {
      await services.sharing.shareFile(file);
    }
  } catch (error) {
    if (!(error instanceof ZipLimitError)) throw error;
    await showNotice(t('backup.backup.tooLargeTitle'), t('backup.backup.tooLargeMessage'));
  }
}
