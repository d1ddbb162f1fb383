import { type Category, COLOR_BY_CATEGORY } from "@/src/domain/category";

import type { Theme } from "./theme";

interface ColorVariants {
  lightTile: string;
  dark: string;
  darkTile: string;
}

const NEUTRAL_VARIANTS: ColorVariants = {
  lightTile: "#EBEAEC",
  dark: "#888589",
  darkTile: "#322B38",
};

const VARIANTS_BY_COLOR: Record<string, ColorVariants> = {
  [COLOR_BY_CATEGORY.Meals]: { lightTile: "#F1E8E2", dark: "#C16F3F", darkTile: "#3C272B" },
  [COLOR_BY_CATEGORY.Travel]: { lightTile: "#E7F2F3", dark: "#80E3E8", darkTile: "#303C49" },
  [COLOR_BY_CATEGORY.Transport]: { lightTile: "#E3EAF3", dark: "#96B5F2", darkTile: "#34334B" },
  [COLOR_BY_CATEGORY.Office]: { lightTile: "#F3EFE2", dark: "#F0CE5F", darkTile: "#453830" },
  [COLOR_BY_CATEGORY.Software]: { lightTile: "#F1ECF8", dark: "#A572D4", darkTile: "#372745" },
  [COLOR_BY_CATEGORY.Utilities]: { lightTile: "#E2EEE9", dark: "#539F73", darkTile: "#282F34" },
  [COLOR_BY_CATEGORY.Equipment]: { lightTile: "#F9ECEE", dark: "#F39ABB", darkTile: "#452F41" },
};

/** `foreground` is for icons and charts; it lacks the contrast that text needs. */
export function getCategoryColors(
  { color }: Category,
  { scheme }: Theme,
): { foreground: string; background: string } {
  const { lightTile, dark, darkTile } = VARIANTS_BY_COLOR[color] ?? NEUTRAL_VARIANTS;
  return scheme === "dark"
    ? { foreground: dark, background: darkTile }
    : { foreground: color, background: lightTile };
}
