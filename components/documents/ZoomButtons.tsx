import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/base/IconButton";
import { useText } from "@/src/hooks/useText";
import { PAGE_GUTTER, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

export const MAX_ZOOM = 4;
const ZOOM_STEP = 2;

interface ZoomButtonsProps {
  scale: number;
  maxScale: number;
  onChange: (scale: number) => void;
}

/** Floats over the bottom left corner of a document, away from its amounts. */
export function ZoomButtons({ scale, maxScale, onChange }: ZoomButtonsProps) {
  const styles = useStyles();
  const { t } = useText();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.buttons, { bottom: bottom + PAGE_GUTTER }]}>
      <IconButton
        variant="onDark"
        icon="add"
        label={t("common.document.zoomIn")}
        isDisabled={scale >= maxScale}
        onPress={() => onChange(Math.min(scale * ZOOM_STEP, maxScale))}
      />
      <IconButton
        variant="onDark"
        icon="remove"
        label={t("common.document.zoomOut")}
        isDisabled={scale <= 1}
        onPress={() => onChange(Math.max(scale / ZOOM_STEP, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: {
    position: "absolute",
    left: PAGE_GUTTER,
    flexDirection: "row",
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.feature,
  },
}));
