import type { Services } from '@/services/services';

export async function startImport({ files }: Services): Promise<void> {
  (await files.pickFile())?.close();
}
