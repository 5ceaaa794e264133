import type { Sharing } from '@/services/sharing';

export function createFakeSharing(): Sharing {
  return {};
}
