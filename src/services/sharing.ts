import type { OutputFile } from './files';

/** The system share sheet. It resolves alike after sharing and after a cancel. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** The extension of `file.name` selects the media type. */
  shareFile: (file: OutputFile) => Promise<void>;
}
