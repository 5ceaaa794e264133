import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

const TYPES_BY_EXTENSION: Record<string, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export function createDeviceSharing(): Sharing {
  let isSheetOpen = false;

  // On Android a second call throws while the first sheet is open, as after a double tap.
  async function openSheet(share: () => Promise<unknown>): Promise<void> {
    if (isSheetOpen) return;
    isSheetOpen = true;
    try {
      await share();
    } finally {
      isSheetOpen = false;
    }
  }

  return {
    shareText: (text) => openSheet(() => Share.share({ message: text })),
    shareFile({ name, uri }) {
      const extension = name.slice(name.lastIndexOf('.') + 1);
      return openSheet(() =>
        shareAsync(uri, { ...TYPES_BY_EXTENSION[extension], dialogTitle: name }),
      );
    },
  };
}
