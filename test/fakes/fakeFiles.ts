import type { Files } from '@/services/files';

export function createFakeFiles(): Files {
  return {};
}
