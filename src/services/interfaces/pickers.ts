/** Each method returns URIs of temporary copies, or none when the user cancels. */
export interface Pickers {
  pickPhotos(maxCount: number): Promise<string[]>;
  pickPdfs(): Promise<string[]>;
  /** Offers files of any type, because providers label a ZIP in many ways. */
  pickAnyFile(): Promise<string[]>;
  /** Returns, once, the photos that were picked while Android had destroyed the app. */
  recoverPickedPhotos(): Promise<string[]>;
}
