/** The share sheet. Its methods resolve the same way whether the user sends or cancels. */
export interface Sharing {
  /** The recipient sees the name of the file at `uri`. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: { subject: string; message: string }): Promise<void>;
}
