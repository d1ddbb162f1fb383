import type { MediaExtension } from "@/src/domain/fieldSchemas";

/** Keeps receipts, thumbnails, invoice PDFs and logos. A stored file never changes. */
export interface MediaStore {
  /** Moves the temporary file at `uri` into the store and returns its relative `fileUri`. */
  put(uri: string, extension: MediaExtension): Promise<string>;
  /** Returns a URI to display or read, or null when the file is missing. */
  get(fileUri: string): Promise<string | null>;
  remove(fileUri: string): Promise<void>;
  /** Stores a thumbnail of a stored image and returns the thumbnail's `fileUri`. */
  thumb(fileUri: string): Promise<string>;
}
