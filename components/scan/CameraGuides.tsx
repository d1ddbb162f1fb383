import { StyleSheet, View } from "react-native";

import { radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

const CORNERS = [
  { top: spacing.xl, left: spacing.xl },
  { top: spacing.xl, right: spacing.xl },
  { bottom: spacing.xl, right: spacing.xl },
  { bottom: spacing.xl, left: spacing.xl },
];

/** Four corner marks over the camera preview. */
export function CameraGuides() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {CORNERS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { pointerEvents: "none" },
  corner: {
    position: "absolute",
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.control,
    borderColor: colors.onFeature,
  },
}));
