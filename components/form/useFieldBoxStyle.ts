import type { ViewStyle } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { CONTROL_HEIGHT, radius, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/theme";

interface FieldState {
  error?: string;
  warning?: string;
  isFocused?: boolean;
}

function getBorderColor({ error, warning, isFocused }: FieldState): ColorName {
  if (error !== undefined) return "danger";
  if (warning !== undefined) return "warning";
  return isFocused ? "accent" : "border";
}

/** Returns the outlined box that text and picker fields share. */
export function useFieldBoxStyle(state: FieldState): ViewStyle {
  const { colors } = useTheme();
  const borderColor = getBorderColor(state);
  const borderWidth = borderColor === "border" ? 1 : 2;
  return {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderColor: colors[borderColor],
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  };
}
