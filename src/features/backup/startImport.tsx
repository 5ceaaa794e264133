import { countItems, type ConflictPolicy } from '@/domain/backup/importPlan';
import { BATCH_SIZE, scaleProgress, type ReportProgress } from '@/domain/backup/progress';
import { FileRejectedError } from '@/domain/backup/rejection';
import type { Recipe } from '@/domain/recipes/recipe';
import { getLocalization } from '@/i18n/localization';
import type { InputFile } from '@/services/files';
import type { Services } from '@/services/services';
import { showDialog } from '@/ui/overlay/dialog';
import { showToast } from '@/ui/overlay/toast';

import {
  applyImport,
  countRestorablePhotos,
  prepareImport,
  type PreparedImport,
} from './import/importData';
import { ImportPreview } from './import/ImportPreview';
import { importRecipe } from './import/importRecipe';
import { readImportFile } from './import/readImportFile';
import { describeRejection } from './import/rejectionText';
import { runWithProgress } from './runWithProgress';
import { showNotice } from './showNotice';

async function inspectFile(
  services: Services,
  file: InputFile,
  report: ReportProgress,
): Promise<{ recipe: Recipe } | { prepared: PreparedImport }> {
  const content = await readImportFile(file, scaleProgress(report, 0, 0.6));
  if (content.type === 'recipe') return { recipe: content.recipe };
  const { exportFile, photos } = content;
  return {
    prepared: await prepareImport(services, exportFile, photos, scaleProgress(report, 0.6, 1)),
  };
}

async function confirmAndImport(services: Services, prepared: PreparedImport): Promise<void> {
  const { t } = getLocalization();
  const changeCount = countItems(prepared.plan.added) + countItems(prepared.plan.conflicting);
  if (changeCount + countRestorablePhotos(prepared) === 0) {
    await showNotice(t('backup.preview.unchangedTitle'), t('backup.preview.unchangedMessage'));
    return;
  }

  const policy = await showDialog<ConflictPolicy>(t('backup.preview.title'), (close) => (
    <ImportPreview prepared={prepared} onConfirm={close} />
  ));
  if (!policy) return;

  const result = await runWithProgress(
    services,
    t('backup.progress.importing'),
    (report) => applyImport(services, prepared, policy, report),
    // A large transaction cannot yield, so its dialog has to be up before it starts.
    changeCount > BATCH_SIZE ? { dialogDelayMs: 0 } : {},
  );
  if (!result) return;

  // The import may have changed the language.
  const { t: translate } = getLocalization();
  const { missingPhotoCount: count } = result;
  if (count === 0) showToast({ message: translate('backup.imported') });
  else
    await showNotice(
      translate('backup.imported'),
      translate('backup.importedWithoutPhotos', { count }),
    );
}

/** Picks an export, a backup or a shared recipe, previews it and imports it. */
export async function startImport(services: Services): Promise<void> {
  const file = await services.files.pickFile();
  if (!file) return;
  const localization = getLocalization();
  const { t } = localization;
  // Expires the toast, whose Undo would otherwise act on records that the import has changed.
  showToast(null);
  try {
    const content = await runWithProgress(services, t('backup.progress.reading'), (report) =>
      inspectFile(services, file, report),
    );
    if (!content) return;
    if ('recipe' in content) await importRecipe(services, content.recipe);
    else await confirmAndImport(services, content.prepared);
  } catch (error) {
    if (!(error instanceof FileRejectedError)) throw error;
    const reason = describeRejection(localization, error.rejection);
    await showNotice(t('backup.rejection.title'), t('backup.rejection.unchanged'), reason);
  } finally {
    file.close();
  }
}
