import type { OutputFile } from '@/services/files';

export function createFakeSharing() {
  return {
    shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    shareFile: jest.fn<Promise<void>, [OutputFile]>().mockResolvedValue(),
  };
}
