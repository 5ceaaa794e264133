import type { Files } from '@/services/files';

export type PreviewFiles = Files;

export function createPreviewFiles(): PreviewFiles {
  return {};
}
