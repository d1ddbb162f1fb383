import { randomUUID } from "expo-crypto";
import { type DocumentPickerOptions, getDocumentAsync } from "expo-document-picker";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import type { Pickers } from "@/src/services/interfaces/pickers";

import { deviceFileSystem } from "./fileSystem";

function listUris({ assets }: { assets: { uri: string }[] | null }): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

async function pickDocuments(options: DocumentPickerOptions = {}): Promise<string[]> {
  if (Platform.OS !== "android") return listUris(await getDocumentAsync(options));

  // Android's picker would copy on the main thread, where a large backup freezes the app.
  const result = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
  return Promise.all(
    listUris(result).map((uri) => deviceFileSystem.copyFile(uri, `cache/${randomUUID()}`)),
  );
}

export const devicePickers: Pickers = {
  // The system photo picker needs no library permission.
  pickPhotos: (maxCount) =>
    launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }).then(listUris),

  pickPdfs: () => pickDocuments({ type: "application/pdf", multiple: true }),

  pickAnyFile: () => pickDocuments(),

  async recoverPickedPhotos() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? listUris(result) : [];
  },
};
