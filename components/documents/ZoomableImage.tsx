import { useRef, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";

import { useText } from "@/src/hooks/useText";

import { DocumentPlaceholder } from "./DocumentPlaceholder";
import { StoredImage } from "./StoredImage";
import { MAX_ZOOM, ZoomButtons } from "./ZoomButtons";

/** Fills its parent with a stored image that zooms on a pinch, a double tap or a button. */
export function ZoomableImage({ fileUri }: { fileUri: string }) {
  const [viewport, setViewport] = useState<LayoutRectangle>();
  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.viewport}>
      {viewport && <FittedImage fileUri={fileUri} viewport={viewport} />}
    </View>
  );
}

function FittedImage({ fileUri, viewport }: { fileUri: string; viewport: LayoutRectangle }) {
  const { t } = useText();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [scale, setScale] = useState(1);
  const { width, height } = aspectRatio ? fitContainer(aspectRatio, viewport) : viewport;
  // A very long receipt starts out so narrow that it needs more than `MAX_ZOOM` to fill the width.
  const maxScale = Math.max(MAX_ZOOM, viewport.width / width);

  function zoomImage(nextScale: number) {
    zoomRef.current?.zoom(nextScale);
    setScale(nextScale);
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={maxScale}
        onGestureEnd={() => setScale(zoomRef.current?.getState().scale ?? 1)}
      >
        <View style={{ width, height, pointerEvents: "none" }}>
          <StoredImage
            fileUri={fileUri}
            label={t("common.document.title")}
            contentFit="contain"
            allowDownscaling={false}
            fallback={<DocumentPlaceholder />}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </View>
      </ResumableZoom>
      {aspectRatio !== undefined && (
        <ZoomButtons scale={scale} maxScale={maxScale} onChange={zoomImage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
