import { useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";

import { useText } from "@/src/hooks/useText";

import { DocumentPlaceholder } from "./DocumentPlaceholder";
import { StoredImage } from "./StoredImage";

/** Enough for the longest stored receipt to fill the screen's width. */
const MAX_ZOOM = 6;

/** Fills its parent with a stored image that zooms on a pinch or a double tap. */
export function ZoomableImage({ fileUri }: { fileUri: string }) {
  const { t } = useText();
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={styles.viewport}>
      {layout && (
        <ResumableZoom maxScale={MAX_ZOOM}>
          <View style={{ width: layout.width, height: layout.height }}>
            <StoredImage
              fileUri={fileUri}
              label={t("common.document.title")}
              contentFit="contain"
              allowDownscaling={false}
              fallback={<DocumentPlaceholder />}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
