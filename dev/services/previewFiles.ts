import type { Files } from '@/services/files';
import { getDocumentAsync } from 'expo-document-picker';

import { createMemoryFile } from './memoryFile';

export function createPreviewFiles(): Files {
  let outputUri: string | null = null;

  function deleteOutputFiles(): void {
    if (outputUri !== null) URL.revokeObjectURL(outputUri);
    outputUri = null;
  }

  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? createMemoryFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
    },

    async writeOutputFile(name, write) {
      deleteOutputFiles();
      const parts: BlobPart[] = [];
      await write((bytes) => parts.push(bytes.slice()));
      outputUri = URL.createObjectURL(new Blob(parts));
      return { name, uri: outputUri };
    },

    deleteOutputFiles,
  };
}
