import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, DARK_COLORS, LIGHT_COLORS } from "./colors";

export interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
  /** Values for `boxShadow`. The dark theme has none. */
  shadows: { raised?: string; floating?: string };
}

const LIGHT_THEME: Theme = {
  scheme: "light",
  colors: LIGHT_COLORS,
  shadows: {
    raised: "0 4px 8px rgba(32, 20, 42, 0.2)",
    floating: "0 8px 16px rgba(32, 20, 42, 0.16)",
  },
};

const DARK_THEME: Theme = { scheme: "dark", colors: DARK_COLORS, shadows: {} };

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}

/** Creates one style sheet per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(LIGHT_THEME)),
    dark: StyleSheet.create(defineStyles(DARK_THEME)),
  };
  return () => useSchemeValue(stylesByScheme);
}

function useSchemeValue<Value>(valueByScheme: Record<Theme["scheme"], Value>): Value {
  return valueByScheme[useTheme().scheme];
}
