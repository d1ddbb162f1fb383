import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useMediaUri } from "@/src/hooks/useMediaUri";

interface StoredImageProps extends Pick<
  ImageProps,
  "contentFit" | "contentPosition" | "allowDownscaling" | "onLoad"
> {
  fileUri: string | null;
  /** Shown when `fileUri` is null, missing or not decodable. */
  fallback: ReactNode;
  /** Without a label the image is decorative. */
  label?: string;
}

/** Fills its parent with an image from the media store. */
export function StoredImage({ fileUri, fallback, label = "", ...imageProps }: StoredImageProps) {
  const uri = useMediaUri(fileUri);
  const [failedUri, setFailedUri] = useState<string>();

  if (uri === undefined) return null;
  if (uri === null || uri === failedUri) return fallback;
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel={label}
      // A disk cache would keep copies of receipts after they are deleted.
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
