import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  "Inter-Regular": require("@/assets/fonts/Inter-Regular.ttf") as number,
  "Inter-SemiBold": require("@/assets/fonts/Inter-SemiBold.ttf") as number,
  "Inter-Bold": require("@/assets/fonts/Inter-Bold.ttf") as number,
};

export const TEXT_STYLES = {
  display: { fontFamily: "Inter-Bold", fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
  figure: { fontFamily: "Inter-Bold", fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: "Inter-Bold", fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: "Inter-Bold", fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  body: { fontFamily: "Inter-Regular", fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: "Inter-SemiBold", fontSize: 15, lineHeight: 20 },
  small: { fontFamily: "Inter-Regular", fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: "Inter-SemiBold", fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: "Inter-SemiBold", fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: "Inter-SemiBold",
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TEXT_STYLES;
