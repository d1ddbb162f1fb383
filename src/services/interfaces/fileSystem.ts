/** A path inside the app's document directory, or inside its cache, which the system may empty. */
export type AppPath = `${"document" | "cache"}/${string}`;

export interface FileReader {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): void;
}

interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Puts the file at its path and returns its URI. */
  finish(): Promise<string>;
  /** Discards what was written. */
  abort(): Promise<void>;
}

/**
 * Files are read by URI and written by `AppPath`. A write creates missing directories, replaces an
 * existing file and returns the new URI; the file appears complete or not at all.
 */
export interface FileSystem {
  /** Returns null when there is no file at `path`. */
  getUri(path: AppPath): Promise<string | null>;
  copyFile(sourceUri: string, path: AppPath): Promise<string>;
  writeBase64(path: AppPath, base64: string): Promise<string>;
  openWriter(path: AppPath): Promise<FileWriter>;
  openReader(uri: string): Promise<FileReader>;
  /** Returns file names, or none when the directory does not exist. */
  listFiles(directory: AppPath): Promise<string[]>;
  /** The three remove methods do nothing when their target does not exist. */
  removeFile(path: AppPath): Promise<void>;
  removeDirectory(directory: AppPath): Promise<void>;
  /** Removes the output of the camera, a picker, the image processor or the printer. */
  removeTemporaryFile(uri: string): Promise<void>;
  clearCache(): Promise<void>;
}
