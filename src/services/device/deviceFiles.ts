import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { Files, InputFile } from '../files';
import { deleteOutputDirectory, prepareOutputFile } from './outputDirectory';

function openCachedCopy(name: string, file: File): InputFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    name,
    byteCount: file.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

export function createDeviceFiles(): Files {
  return {
    async pickFile() {
      // Android can label JSON as application/octet-stream, so a type filter would hide it.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? openCachedCopy(asset.name, new File(asset.uri)) : null;
    },

    async writeOutputFile(name, write) {
      const file = prepareOutputFile(name);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      try {
        await write((bytes) => handle.writeBytes(bytes));
      } catch (error) {
        deleteOutputDirectory();
        throw error;
      } finally {
        handle.close();
      }
      return { name, uri: file.uri };
    },

    deleteOutputFiles: deleteOutputDirectory,
  };
}
