import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorName } from "@/src/theme/colors";
import { iconSize } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/theme";

export const ICON_FONT_ASSETS = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
  /** A category's colour, which takes precedence over `color`. */
  tintColor?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = "tile", color = "text", tintColor }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={iconSize[size]} color={tintColor ?? colors[color]} />
  );
}
