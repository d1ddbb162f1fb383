import { ActivityIndicator, StyleSheet } from "react-native";

import { useText } from "@/src/hooks/useText";
import { useTheme } from "@/src/theme/theme";

/** With `isOverlay`, it is centred over its parent. */
export function Spinner({ isOverlay }: { isOverlay?: boolean }) {
  const { t } = useText();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.link}
      style={isOverlay && StyleSheet.absoluteFill}
    />
  );
}
