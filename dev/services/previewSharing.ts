import type { OutputFile } from '@/services/files';
import type { Sharing } from '@/services/sharing';

function downloadFile({ name, uri }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve();
}

/** Downloads whatever a phone would pass to its share sheet. */
export function createPreviewSharing(): Sharing {
  return {
    shareText: (text) =>
      downloadFile({ name: 'shared-text.txt', uri: URL.createObjectURL(new Blob([text])) }),
    shareFile: downloadFile,
  };
}
