import { requestPro } from '@/features/paywall/requestPro';
import { getLocalization } from '@/i18n/localization';
import type { Services } from '@/services/services';
import { showDialog } from '@/ui/overlay/dialog';

import { exportBakePdf, exportStarterPdf } from './exportPdf';
import { PdfSubjectList, type PdfSubject } from './PdfSubjectList';

/** Asks which bake or starter to export, then shares its PDF. */
export async function choosePdfSubject(services: Services): Promise<void> {
  if (!(await requestPro('pdfExport'))) return;
  const subject = await showDialog<PdfSubject>(
    getLocalization().t('pdf.export'),
    (close) => <PdfSubjectList onSelect={close} />,
    { isList: true },
  );
  if (!subject) return;
  if ('starterId' in subject) await exportStarterPdf(services, subject.starterId);
  else await exportBakePdf(services, subject);
}
