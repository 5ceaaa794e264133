import { findBakeLog, findBakeLogByBakeId } from '@/db/bakeLogRepository';
import { findBake } from '@/db/bakeRepository';
import { listRecentFeedings } from '@/db/feedingRepository';
import { findStarter } from '@/db/starterRepository';
import { createTitledFileName } from '@/domain/backup/fileNames';
import { scaleProgress, type ReportProgress } from '@/domain/backup/progress';
import { advanceBake } from '@/domain/bakes/advanceBake';
import type { Photo } from '@/domain/journal/bakeLog';
import type { Units } from '@/domain/settings';
import { runWithProgress } from '@/features/backup/runWithProgress';
import { requestPro } from '@/features/paywall/requestPro';
import { getLocalization } from '@/i18n/localization';
import type { PageFormat } from '@/services/printer';
import type { Services } from '@/services/services';
import { getSettings } from '@/state/settingsStore';

import { createBakePdf, type BakeSubject, type PrintedPhoto } from './bakePdf';
import { renderDocument, type PdfContent } from './pageParts';
import { createStarterPdf, MAX_PRINTED_FEEDING_COUNT } from './starterPdf';

export type BakeReference = { bakeId: string } | { bakeLogId: string };

/** A4, or US Letter for a baker who weighs in ounces. */
const PAGE_FORMATS: Record<Units, PageFormat> = {
  metric: { width: 595, height: 842, margin: 34 },
  imperial: { width: 612, height: 792, margin: 34 },
};

const CONTENT_SHARE = 0.8;

async function exportPdf(
  services: Services,
  createContent: (report: ReportProgress) => PdfContent | Promise<PdfContent>,
): Promise<void> {
  if (!(await requestPro('pdfExport'))) return;
  const localization = getLocalization();
  const page = PAGE_FORMATS[getSettings().units];
  const file = await runWithProgress(services, localization.t('pdf.progress'), async (report) => {
    const content = await createContent(scaleProgress(report, 0, CONTENT_SHARE));
    const markup = renderDocument(localization, content, { page, now: services.clock.getNow() });
    await report(CONTENT_SHARE);
    const name = createTitledFileName(content.title, 'pdf');
    const pdf = await services.printer.printToFile(name, markup, page);
    await report(1);
    return pdf;
  });
  if (file) await services.sharing.shareFile(file);
}

function loadBakeSubject({ clock, database }: Services, reference: BakeReference): BakeSubject {
  const bakeLog =
    'bakeId' in reference
      ? findBakeLogByBakeId(database, reference.bakeId)
      : findBakeLog(database, reference.bakeLogId);
  const bakeId = 'bakeId' in reference ? reference.bakeId : bakeLog?.bakeId;
  const storedBake = bakeId ? findBake(database, bakeId) : null;
  const bake = storedBake && advanceBake(storedBake, clock.getNow());
  if (bakeLog) return { bakeLog, bake };
  if (bake) return { bakeLog, bake };
  throw new Error(`No bake or bake log matches ${JSON.stringify(reference)}`);
}

/** Leaves out a photo whose file is missing. */
async function loadPhotos(
  { photoStorage }: Services,
  photos: Photo[],
  report: ReportProgress,
): Promise<PrintedPhoto[]> {
  const printedPhotos: PrintedPhoto[] = [];
  for (const [index, { fileName, caption }] of photos.entries()) {
    await report(index / photos.length);
    const dataUri = await photoStorage.readDataUri(fileName);
    if (dataUri) printedPhotos.push({ dataUri, caption });
  }
  return printedPhotos;
}

/** Shares a bake with its journal entry as a PDF. A free baker gets the paywall first. */
export function exportBakePdf(services: Services, reference: BakeReference): Promise<void> {
  return exportPdf(services, async (report) => {
    const subject = loadBakeSubject(services, reference);
    const photos = await loadPhotos(services, subject.bakeLog?.photos ?? [], report);
    return createBakePdf(getLocalization(), subject, photos);
  });
}

/** Shares a starter's score, chart and feedings as a PDF. A free baker gets the paywall first. */
export function exportStarterPdf(services: Services, starterId: string): Promise<void> {
  return exportPdf(services, () => {
    const { clock, database } = services;
    const starter = findStarter(database, starterId);
    if (!starter) throw new Error(`No starter has the id ${starterId}`);
    const feedings = listRecentFeedings(database, starterId, MAX_PRINTED_FEEDING_COUNT);
    return createStarterPdf(getLocalization(), { starter, feedings }, clock.getNow());
  });
}
