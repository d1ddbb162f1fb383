import { useAsyncValue } from "./useAsyncValue";
import { useSession } from "./useSession";

/** Returns undefined while loading, and null when there is no file. */
export function useMediaUri(fileUri: string | null): string | null | undefined {
  return useAsyncValue(fileUri, useSession().services.media.get);
}
