import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { useTheme } from "@/src/theme/theme";
import { TEXT_STYLES, type TextVariant } from "@/src/theme/typography";

export const MAX_FONT_SCALE = 2;
/** For text in a container that does not grow with the system's text size. */
export const MAX_CONSTRAINED_FONT_SCALE = 1.2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Gives all digits the same width, for amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // React Native maps `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={props["aria-live"] === "off" ? "none" : props["aria-live"]}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // Lets a long word wrap inside a row instead of pushing its neighbours out.
  text: { minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
});
