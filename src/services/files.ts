/** A file with random access, so that a large one is never in memory at once. */
export interface InputFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes: (offset: number, length: number) => Uint8Array;
  /** Releases the file and deletes the app's temporary copy of it. */
  close: () => void;
}

/** A complete file in the output directory. */
export interface OutputFile {
  name: string;
  uri: string;
}

export type AppendBytes = (bytes: Uint8Array) => void;

/** Files that enter or leave the app. The output directory holds only the latest file. */
export interface Files {
  /** Opens the system's document picker for any file type. Resolves null on cancel. */
  pickFile: () => Promise<InputFile | null>;
  /** Creates a file from the bytes that `write` appends. If `write` rejects, no file remains. */
  writeOutputFile: (
    name: string,
    write: (append: AppendBytes) => void | Promise<void>,
  ) => Promise<OutputFile>;
  deleteOutputFiles: () => void;
}
