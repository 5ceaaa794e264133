import type { Printer } from '@/services/printer';

export type PreviewPrinter = Printer;

export function createPreviewPrinter(): PreviewPrinter {
  return {};
}
