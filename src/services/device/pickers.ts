import { getDocumentAsync } from "expo-document-picker";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import type { Pickers } from "@/src/services/interfaces/pickers";

function listUris({ assets }: { assets: { uri: string }[] | null }): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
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

  pickPdfs: () => getDocumentAsync({ type: "application/pdf", multiple: true }).then(listUris),

  pickAnyFile: () => getDocumentAsync().then(listUris),

  async recoverPickedPhotos() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? listUris(result) : [];
  },
};
