import type { ActionContext } from "@/src/actions/actionContext";
import { planFittedImage } from "@/src/domain/imageGeometry";
import type { BusinessProfile } from "@/src/domain/invoices/businessProfile";
import { setSingleton } from "@/src/store/changes";

import { removeUnusedFiles } from "./removeUnusedFiles";

/** In pixels: about 300 dpi at the logo's largest printed width. */
const MAX_LOGO_EDGE = 640;

export async function updateProfile(
  { store }: ActionContext,
  fields: Partial<BusinessProfile>,
): Promise<void> {
  await store.commit(({ profile }) => [setSingleton("profile", { ...profile, ...fields })]);
}

/** Stores the temporary image at `uri` as the logo. PNG keeps its transparency. */
export async function saveLogo(context: ActionContext, uri: string): Promise<void> {
  const { images, media, fileSystem } = context.services;
  const pngUri = await images.renderRegion(
    uri,
    (size) => planFittedImage(size, MAX_LOGO_EDGE),
    "png",
  );
  await replaceLogo(context, await media.put(pngUri, "png"));
  await fileSystem.removeTemporaryFile(uri);
}

export function removeLogo(context: ActionContext): Promise<void> {
  return replaceLogo(context, null);
}

async function replaceLogo(context: ActionContext, logoUri: string | null): Promise<void> {
  const previousUri = context.store.getState().profile.logoUri;
  await updateProfile(context, { logoUri });
  if (previousUri !== null) await removeUnusedFiles(context, [previousUri]);
}
