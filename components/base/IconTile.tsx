import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_TARGET, radius, TILE_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/theme";

import { Icon, type IconName } from "./Icon";

export type TileShape = "square" | "circle" | "large";

interface IconTileProps {
  icon: IconName;
  shape?: TileShape;
  foreground?: string;
  background?: string;
}

export function IconTile({ icon, shape = "square", foreground, background }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, styles[shape], { backgroundColor: background ?? colors.surfaceAccent }]}
    >
      <Icon
        name={icon}
        size={shape === "large" ? "emptyState" : "tile"}
        color="link"
        tintColor={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  square: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.tile },
  circle: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: radius.full },
  large: { width: 72, height: 72, borderRadius: radius.sheet },
});
