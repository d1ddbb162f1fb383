import { MEDIA_DIRECTORY } from "@/src/domain/fieldSchemas";
import { planThumbnail } from "@/src/domain/imageGeometry";
import type { MediaStore } from "@/src/services/interfaces/mediaStore";
import type { Services } from "@/src/services/interfaces/services";

type Dependencies = Pick<Services, "fileSystem" | "images" | "createId">;

export function createMediaStore({ fileSystem, images, createId }: Dependencies): MediaStore {
  const media: MediaStore = {
    async put(uri, extension) {
      const fileUri = `${MEDIA_DIRECTORY}/${createId()}.${extension}`;
      await fileSystem.copyFile(uri, `document/${fileUri}`);
      await fileSystem.removeTemporaryFile(uri);
      return fileUri;
    },

    get: (fileUri) => fileSystem.getUri(`document/${fileUri}`),

    remove: (fileUri) => fileSystem.removeFile(`document/${fileUri}`),

    async thumb(fileUri) {
      const uri = await media.get(fileUri);
      if (uri === null) throw new Error(`fileUri "${fileUri}" does not exist`);
      return media.put(await images.renderRegion(uri, planThumbnail), "jpg");
    },
  };
  return media;
}
