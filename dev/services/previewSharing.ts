import type { Sharing } from '@/services/sharing';

export type PreviewSharing = Sharing;

export function createPreviewSharing(): PreviewSharing {
  return {};
}
