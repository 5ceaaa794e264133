import type { Services } from '@/services/services';

import { requestPro } from '../paywall/requestPro';

export type BakeReference = { bakeId: string } | { bakeLogId: string };

export async function exportBakePdf(_services: Services, _reference: BakeReference): Promise<void> {
  await requestPro('pdfExport');
}

export async function exportStarterPdf(_services: Services, _starterId: string): Promise<void> {
  await requestPro('pdfExport');
}
