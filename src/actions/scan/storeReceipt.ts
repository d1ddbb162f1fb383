import { MAX_UPLOAD_BYTES } from "@/contract/extraction";
import { readFile } from "@/src/actions/files/fileStreams";
import type { PermanentFailure } from "@/src/domain/expenses/scanStatus";
import { planStoredReceipt } from "@/src/domain/imageGeometry";
import type { FileReader } from "@/src/services/interfaces/fileSystem";
import type { Services } from "@/src/services/interfaces/services";

/** PDF readers accept the signature anywhere in the first kilobyte. */
const PDF_HEADER_BYTES = 1024;

export interface StoredReceipt {
  fileUri: string;
  thumbUri: string | null;
  /** Why the file cannot be uploaded. It is stored regardless. */
  failure: PermanentFailure | null;
}

/** Stores the image as an upright JPEG without metadata, with a thumbnail. */
export async function storeReceiptImage(
  { images, media, fileSystem }: Services,
  uri: string,
): Promise<StoredReceipt> {
  let jpegUri: string;
  try {
    jpegUri = await images.renderRegion(uri, planStoredReceipt);
  } catch {
    return { fileUri: await media.put(uri, "bin"), thumbUri: null, failure: "conversionFailed" };
  }
  const fileUri = await media.put(jpegUri, "jpg");
  await fileSystem.removeTemporaryFile(uri);
  return { fileUri, thumbUri: await media.thumb(fileUri), failure: null };
}

/** The function checks the page count and encryption. The thumbnail is rendered later, in a view. */
export async function storeReceiptPdf(
  { media, fileSystem }: Services,
  uri: string,
): Promise<StoredReceipt> {
  const failure = await readFile(fileSystem, uri, findPdfFailure);
  return { fileUri: await media.put(uri, "pdf"), thumbUri: null, failure };
}

async function findPdfFailure(reader: FileReader): Promise<PermanentFailure | null> {
  if (reader.size === 0) return "emptyFile";
  if (reader.size > MAX_UPLOAD_BYTES) return "fileTooLarge";
  const header = new TextDecoder().decode(await reader.read(0, PDF_HEADER_BYTES));
  return header.includes("%PDF-") ? null : "unsupportedType";
}
